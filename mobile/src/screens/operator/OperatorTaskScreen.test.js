import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setEnvironment } from '../../store/environment';
import {
  createDataSetConnection,
  queryRecords,
  readRecord,
} from '../../testing/createDataSetConnection';
import { setUpTestApp } from '../../testing/setUpTestApp';
import OperatorTaskScreen from './OperatorTaskScreen';

const [DISPUTED_TASK] = queryRecords({
  path: 'taskDetails',
  where: [['openDisputeCount', '>', 0]],
});

async function renderDisputedTask() {
  setUpTestApp({ user: { role: 'operator' } });
  setEnvironment({ connection: createDataSetConnection({}) });
  render(
    <NavigationContainer>
      <OperatorTaskScreen route={{ params: { taskId: DISPUTED_TASK.id } }} />
    </NavigationContainer>,
  );
  await act(async () => {});
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("the runner's row dials their number", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderDisputedTask();

  await pressControl('link', /Call the runner/);

  const { phone } = readRecord(`users/${DISPUTED_TASK.runnerId}`);
  expect(openURL).toHaveBeenCalledWith(`tel:${phone}`);
});

test('a dismissed dispute sheet does not keep its chosen outcome', async () => {
  await renderDisputedTask();
  await pressControl('button', 'Resolve dispute');
  await pressControl('radio', 'Cancel task');
  await pressControl('button', 'Close');

  await pressControl('button', 'Resolve dispute');

  expect(await screen.findByRole('radio', { name: 'Move no money' })).toBeChecked();
});
