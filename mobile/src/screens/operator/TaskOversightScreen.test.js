import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { queryRecords } from '../../testing/createDataSetConnection';
import { resetMemory, setUpTestApp } from '../../testing/setUpTestApp';
import TaskOversightScreen from './TaskOversightScreen';

const [TASK] = queryRecords({ path: 'taskDetails', where: [['status', '==', 'posted']] });

jest.useFakeTimers();

const runTimers = () => act(() => jest.runOnlyPendingTimersAsync());

test('the unfiltered list is shown from the cache after a restart', async () => {
  const connection = setUpTestApp({ user: { role: 'operator' } });
  render(<TaskOversightScreen />, { wrapper: NavigationContainer });
  await runTimers();
  await act(async () => connection.emitData('taskDetails', [TASK]));
  await runTimers();
  screen.unmount();
  resetMemory();

  render(<TaskOversightScreen />, { wrapper: NavigationContainer });

  expect(await screen.findByText(TASK.caseTitle)).toBeOnTheScreen();
});
