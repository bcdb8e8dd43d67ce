import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AppError } from '../../api/AppError';
import { MAX_LISTENER_COUNT } from '../../api/watchPagedQuery';
import { IDLE_TIMEOUT_MS, MAX_IDLE_SOURCE_COUNT } from '../../store/liveSources';
import { useNetworkStore } from '../../store/network';
import { flushPromises } from '../../testing/flushPromises';
import { readStoredText } from '../../testing/readStoredText';
import { resetMemory, setUpTestApp } from '../../testing/setUpTestApp';
import { useLiveDocument } from './useLiveDocument';
import { useLiveList } from './useLiveList';

const TASKS = [
  { id: 'a', caseTitle: 'Mehta vs. Kapoor' },
  { id: 'b', caseTitle: 'State vs. Singh' },
];

let connection;

async function renderList(where = []) {
  const hook = renderHook(() =>
    useLiveList({ path: 'tasks', where }, { pageSize: 2, persist: true }),
  );
  await flushPromises();
  return hook;
}

async function renderLoadedList() {
  const hook = await renderList();
  await flushPromises(() => connection.emitData('tasks', TASKS));
  return hook;
}

async function loadNextPage(result, data) {
  await flushPromises(result.current.loadMore);
  const { onData } = connection.getListeners('tasks').at(-1);
  await flushPromises(() => onData({ data, lastCursor: data.at(-1) }));
}

beforeEach(() => {
  connection = setUpTestApp();
});

afterEach(() => jest.useRealTimers());

test('shows the saved copy after a restart, before the server answers', async () => {
  const firstRun = await renderLoadedList();
  const { cachedAt } = firstRun.result.current;
  firstRun.unmount();
  resetMemory();
  const { result } = await renderList();
  expect(result.current).toMatchObject({ status: 'ready', items: TASKS, isLive: false, cachedAt });
});

test('reports that it is offline when there is no saved copy', async () => {
  useNetworkStore.setState({ isOnline: false });
  const { result } = await renderList();
  expect(result.current).toMatchObject({ status: 'error', error: { code: 'offline' } });
});

test('a failure keeps the items', async () => {
  const { result } = await renderLoadedList();
  await flushPromises(() => connection.emitError('tasks', new AppError('server_busy')));
  expect(result.current).toMatchObject({ status: 'error', items: TASKS });
});

test('a denial discards the items and their saved copy', async () => {
  const { result } = await renderLoadedList();
  await flushPromises(() => connection.emitError('tasks', new AppError('forbidden')));
  expect(result.current).toMatchObject({ status: 'denied', items: [] });
  expect(await readStoredText()).not.toContain('Mehta');
});

test('a local write that the server has not confirmed is shown but not saved', async () => {
  const { result } = await renderList();
  const [{ onData }] = connection.getListeners('tasks');
  await flushPromises(() => onData({ data: TASKS, hasPendingWrites: true }));
  expect(result.current.items).toEqual(TASKS);
  expect(await readStoredText()).not.toContain('Mehta');
});

test('a listed document is shown before its own listener answers', async () => {
  await renderLoadedList();
  const { result } = renderHook(() => useLiveDocument('tasks/b', { persist: true }));
  await flushPromises();
  expect(result.current).toMatchObject({ status: 'ready', data: TASKS[1], isLive: false });
});

test('equal queries share one listener', async () => {
  await renderList();
  await renderList();
  expect(connection.getListeners('tasks')).toHaveLength(1);
});

test('an unused listener closes after the idle timeout', async () => {
  const { unmount } = await renderLoadedList();
  jest.useFakeTimers();
  unmount();
  expect(connection.getListeners('tasks')).toHaveLength(1);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(connection.getListeners('tasks')).toHaveLength(0);
});

test('an unused listener closes at once when keepAlive is false', async () => {
  const { unmount } = renderHook(() => useLiveList({ path: 'tasks' }, { keepAlive: false }));
  await flushPromises();
  expect(connection.getListeners('tasks')).toHaveLength(1);
  unmount();
  expect(connection.getListeners('tasks')).toHaveLength(0);
});

test('the number of unused listeners is bounded', async () => {
  for (let index = 0; index < MAX_IDLE_SOURCE_COUNT + 3; index++) {
    (await renderList([['index', '==', index]])).unmount();
  }
  expect(connection.getListeners('tasks')).toHaveLength(MAX_IDLE_SOURCE_COUNT);
});

test('the next page starts after the last row', async () => {
  const { result } = await renderLoadedList();
  await loadNextPage(result, [{ id: 'c' }]);
  expect(connection.getListeners('tasks').at(-1).range.startAfter).toBe(TASKS[1]);
  expect(result.current).toMatchObject({ items: [...TASKS, { id: 'c' }], hasMore: false });
});

test('loading the next page does not read the previous one again', async () => {
  const { result } = await renderLoadedList();
  const [firstPage] = connection.getListeners('tasks');
  await loadNextPage(result, [{ id: 'c' }]);
  await flushPromises(() => firstPage.onData({ data: [{ id: 'a' }, { ...TASKS[1] }] }));
  expect(connection.getListeners('tasks')).toContain(firstPage);
});

test('a row that an insertion pushes off its page stays in the list', async () => {
  const { result } = await renderLoadedList();
  const [firstPage] = connection.getListeners('tasks');
  await loadNextPage(result, [{ id: 'c' }]);

  await flushPromises(() => firstPage.onData({ data: [{ id: 'new' }, TASKS[0]] }));
  const rangePage = connection.getListeners('tasks').find(({ range }) => range.endAt === TASKS[1]);
  await flushPromises(() => rangePage.onData({ data: [{ id: 'new' }, ...TASKS] }));

  expect(result.current.items.map(({ id }) => id)).toEqual(['new', 'a', 'b', 'c']);
});

test('scrolling far keeps every row and a bounded number of listeners', async () => {
  const { result } = await renderLoadedList();
  for (let page = 1; page < 10; page++) {
    await loadNextPage(result, [{ id: `${page}a` }, { id: `${page}b` }]);
  }
  expect(result.current.items).toHaveLength(20);
  expect(connection.getListeners('tasks')).toHaveLength(MAX_LISTENER_COUNT);
});

describe('on a covered screen', () => {
  const navigation = { isFocused: jest.fn(), addListener: jest.fn(() => () => {}) };

  async function renderCoveredList() {
    navigation.isFocused.mockReturnValue(true);
    const { result } = renderHook(() => useLiveList({ path: 'tasks' }), {
      wrapper: ({ children }) => (
        <NavigationContext value={navigation}>{children}</NavigationContext>
      ),
    });
    await flushPromises();
    await flushPromises(() => connection.emitData('tasks', TASKS));
    navigation.isFocused.mockReturnValue(false);
    return result;
  }

  test('a snapshot is rendered only when the screen regains focus', async () => {
    const result = await renderCoveredList();
    await flushPromises(() => connection.emitData('tasks', [TASKS[0]]));
    expect(result.current.items).toEqual(TASKS);

    const [, handleFocus] = navigation.addListener.mock.lastCall;
    await flushPromises(handleFocus);
    expect(result.current.items).toEqual([TASKS[0]]);
  });

  test('a denial is rendered at once', async () => {
    const result = await renderCoveredList();
    await flushPromises(() => connection.emitError('tasks', new AppError('forbidden')));
    expect(result.current.items).toEqual([]);
  });
});

test('a retry without data returns to the loading state', async () => {
  const { result } = await renderList();
  await flushPromises(() => connection.emitError('tasks', new AppError('internal')));

  await flushPromises(result.current.refresh);

  expect(result.current.status).toBe('loading');
});

test('a refresh also restarts the other listeners that failed', async () => {
  const { result } = await renderLoadedList();
  renderHook(() => useLiveDocument('feeQuotes/a'));
  await flushPromises();
  const [failedListener] = connection.getListeners('feeQuotes/a');
  await flushPromises(() => failedListener.onError(new AppError('internal')));

  await flushPromises(result.current.refresh);

  expect(connection.getListeners('feeQuotes/a')).toHaveLength(1);
  expect(connection.getListeners('feeQuotes/a')).not.toContain(failedListener);
});
