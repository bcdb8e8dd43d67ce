import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useNetworkStore } from '../../store/network';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useMarkTaskNoticesRead } from './useMarkTaskNoticesRead';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const NOTICE = { id: 'notice-1', kind: 'task_submitted', taskId: 'task-1' };
const OTHER_TASK_NOTICE = { ...NOTICE, id: 'notice-2', taskId: 'task-2' };

let connection;

function emitToNewestListener(data) {
  return flushPromises(() => connection.getListeners('notices').at(-1).onData({ data }));
}

async function openTask(unreadNotices) {
  const hook = renderHook(() => useMarkTaskNoticesRead('task-1'));
  await flushPromises();
  await emitToNewestListener(unreadNotices);
  await flushPromises();
  return hook;
}

function getWrittenPaths() {
  return connection.firestoreClient.mergeDocument.mock.calls.map(([path]) => path);
}

beforeEach(() => {
  connection = setUpTestApp();
  AppState.currentState = 'active';
});

test('opening a task marks only its own notices', async () => {
  await openTask([NOTICE, OTHER_TASK_NOTICE]);
  expect(getWrittenPaths()).toEqual(['notices/notice-1']);
});

test("the thread's notice stays unread", async () => {
  await openTask([{ ...NOTICE, kind: 'message_received' }]);
  expect(getWrittenPaths()).toEqual([]);
});

test('a notice that arrives on the open task is marked when the screen is left', async () => {
  const { unmount } = await openTask([]);
  await emitToNewestListener([NOTICE]);
  unmount();
  await flushPromises();
  expect(getWrittenPaths()).toEqual(['notices/notice-1']);
});

test('a notice beyond the newest page is marked', async () => {
  await openTask(Array.from({ length: 10 }, (_, id) => ({ ...OTHER_TASK_NOTICE, id })));
  await emitToNewestListener([NOTICE]);
  await flushPromises();
  expect(getWrittenPaths()).toEqual(['notices/notice-1']);
});

test('nothing is written offline', async () => {
  useNetworkStore.setState({ isOnline: false });
  await openTask([NOTICE]);
  expect(getWrittenPaths()).toEqual([]);
});
