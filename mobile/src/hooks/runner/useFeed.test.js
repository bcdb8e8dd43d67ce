import { toIstDate, addDaysToDate } from '@dasti/domain/istDates';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useNetworkStore } from '../../store/network';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useFeed } from './useFeed';

const PAGE_SIZE = 20;
const FILING_DATE = addDaysToDate(toIstDate(Date.now()), 7);

/** Loads a feed of `taskCount` tasks, of which only the first is at the filtered court. */
async function renderFilteredFeed(taskCount) {
  const connection = setUpTestApp({
    user: { role: 'runner' },
    runnerProfile: { approved: true, courts: ['TIS_HAZARI', 'ROHINI'] },
  });
  const tasks = Array.from({ length: taskCount }, (_, index) => ({
    id: `task-${index}`,
    court: index === 0 ? 'ROHINI' : 'TIS_HAZARI',
    filingDate: FILING_DATE,
  }));
  const { result } = renderHook(() => useFeed({ court: 'ROHINI', date: FILING_DATE }));
  await waitFor(() => expect(connection.getListeners('tasks')).toHaveLength(1));
  await act(async () => connection.emitData('tasks', tasks));
  return { result, connection, tasks };
}

test('a fully loaded feed is filtered without another query', async () => {
  const { result, connection, tasks } = await renderFilteredFeed(PAGE_SIZE - 1);

  expect(result.current.items).toEqual([tasks[0]]);
  expect(connection.getListeners('tasks')).toHaveLength(1);
});

test('a feed with more pages is filtered on the server', async () => {
  const { connection } = await renderFilteredFeed(PAGE_SIZE);

  expect(connection.getListeners('tasks').at(-1).where).toEqual([
    ['status', '==', 'posted'],
    ['court', 'in', ['ROHINI']],
    ['filingDate', '>=', FILING_DATE],
    ['filingDate', '<=', FILING_DATE],
  ]);
});

test('offline, the loaded pages are filtered on the device', async () => {
  const { result, tasks } = await renderFilteredFeed(PAGE_SIZE);

  act(() => useNetworkStore.setState({ isOnline: false }));

  expect(result.current.items).toEqual([tasks[0]]);
});
