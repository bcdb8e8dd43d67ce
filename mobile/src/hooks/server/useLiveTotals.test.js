import { useIsFocused } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { AppError } from '../../api/AppError';
import { callCommand } from '../../api/commands';
import { useNetworkStore } from '../../store/network';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { DEFAULT_PAGE_SIZE } from './useLiveList';
import { useLiveTotals } from './useLiveTotals';

jest.mock('../../api/commands');
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

// By default a query notifies its hook in a timer, which `flushPromises` does not await.
notifyManager.setScheduler(queueMicrotask);

const OLD_TOTALS = { earnedPaise: 200_00 };
const NEW_TOTALS = { earnedPaise: 400_00 };
const LOADING_LIST = { items: [], isLive: false, error: null };

function buildLiveList(rowCount, state = 'pending') {
  const items = Array.from({ length: rowCount }, (_, index) => ({ id: `row-${index}`, state }));
  return { items, isLive: true, error: null };
}

async function renderTotals(initialList) {
  const hook = renderHook((list) => useLiveTotals('earnings.getSummary', {}, [list]), {
    initialProps: initialList,
  });
  await flushPromises();
  return hook;
}

async function renderLoadedTotals(list) {
  const hook = await renderTotals(list);
  await waitFor(() => expect(hook.result.current.data).toEqual(OLD_TOTALS));
  return hook;
}

beforeEach(() => {
  setUpTestApp();
  useIsFocused.mockReturnValue(true);
  callCommand.mockReset().mockResolvedValue(OLD_TOTALS);
});

test("the totals are not requested before the list's first snapshot", async () => {
  await renderTotals(LOADING_LIST);

  expect(callCommand).not.toHaveBeenCalled();
});

test("the list's first snapshot causes one request", async () => {
  const { rerender } = await renderTotals(LOADING_LIST);

  await flushPromises(() => rerender(buildLiveList(1)));

  expect(callCommand).toHaveBeenCalledTimes(1);
});

test('the totals are not requested by a covered screen', async () => {
  useIsFocused.mockReturnValue(false);

  await renderTotals(buildLiveList(1));

  expect(callCommand).not.toHaveBeenCalled();
});

test('the totals load when the list has failed', async () => {
  const { result } = await renderTotals({ ...LOADING_LIST, error: new AppError('internal') });

  await waitFor(() => expect(result.current.data).toEqual(OLD_TOTALS));
});

test('without a network, the totals report it instead of waiting for the list', async () => {
  useNetworkStore.setState({ isOnline: false });

  const { result } = await renderTotals(LOADING_LIST);

  await waitFor(() => expect(result.current.error?.code).toBe('offline'));
});

test.each([
  ['a new row', buildLiveList(3)],
  ["a change of a row's state", buildLiveList(2, 'paid')],
])('%s reloads the totals', async (_description, changedList) => {
  const { result, rerender } = await renderLoadedTotals(buildLiveList(2));
  callCommand.mockResolvedValue(NEW_TOTALS);

  rerender(changedList);

  await waitFor(() => expect(result.current.data).toEqual(NEW_TOTALS));
});

test('a row that arrives during the first request reloads the totals', async () => {
  callCommand.mockReturnValueOnce(new Promise(() => {})).mockResolvedValue(NEW_TOTALS);
  const { result, rerender } = await renderTotals(buildLiveList(1));

  rerender(buildLiveList(2));

  await waitFor(() => expect(result.current.data).toEqual(NEW_TOTALS));
});

test('the previous totals stay during a reload', async () => {
  const { result, rerender } = await renderLoadedTotals(buildLiveList(1));
  callCommand.mockReturnValue(new Promise(() => {}));

  await flushPromises(() => rerender(buildLiveList(2)));

  expect(result.current).toMatchObject({ status: 'ready', data: OLD_TOTALS });
});

test('returning to an earlier list keeps the newest totals', async () => {
  const { result, rerender } = await renderLoadedTotals(buildLiveList(0));
  callCommand.mockResolvedValueOnce(NEW_TOTALS).mockReturnValue(new Promise(() => {}));
  rerender(buildLiveList(1));
  await waitFor(() => expect(result.current.data).toEqual(NEW_TOTALS));

  await flushPromises(() => rerender(buildLiveList(0)));

  expect(result.current.data).toEqual(NEW_TOTALS);
});

test('loading a second page does not reload the totals', async () => {
  const { rerender } = await renderLoadedTotals(buildLiveList(DEFAULT_PAGE_SIZE));

  await flushPromises(() => rerender(buildLiveList(2 * DEFAULT_PAGE_SIZE)));

  expect(callCommand).toHaveBeenCalledTimes(1);
});
