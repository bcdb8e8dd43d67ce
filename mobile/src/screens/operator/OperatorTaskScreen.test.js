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

async function renderDisputedTask(taskChanges = {}) {
  setUpTestApp({ user: { role: 'operator' } });
  const task = { ...DISPUTED_TASK, ...taskChanges };
  setEnvironment({ connection: createDataSetConnection({ [`taskDetails/${task.id}`]: task }) });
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

test('cancelling a task with a receipt leaves the court fee to the runner by default', async () => {
  await renderDisputedTask({ courtFeePaise: 150_00 });

  await pressControl('button', 'Cancel task');

  expect(
    await screen.findByRole('switch', { name: /Refund the ₹150 court fee/ }),
  ).not.toBeChecked();
});
