import { createFakeConnection } from '../testing/createFakeConnection';
import { AppError } from './AppError';
import { shareQueryResults } from './shareQueryResults';

const TASK = { id: 'a', version: 1 };
const CHANGED_TASK = { id: 'a', version: 2 };

let connection;
let client;

function watchTaskList(records) {
  const stop = client.watchQuery({ path: 'tasks' }, {}, { onData() {}, onError() {} });
  const listener = connection.getListeners('tasks').at(-1);
  const emitRecords = (data) => listener.onData({ data });
  emitRecords(records);
  return { stop, emitRecords, markStale: listener.onStale, emitError: listener.onError };
}

function watchTask(path = 'tasks/a') {
  const receivedRecords = [];
  const stop = client.watchDocument(path, { onData: ({ data }) => receivedRecords.push(data) });
  return { stop, receivedRecords };
}

function countListeners(path = 'tasks/a') {
  jest.runOnlyPendingTimers();
  return connection.getListeners(path).length;
}

jest.useFakeTimers();

beforeEach(() => {
  connection = createFakeConnection();
  client = shareQueryResults(connection.firestoreClient);
});

test('a listed document opens no listener', () => {
  watchTaskList([TASK]);
  watchTask();
  expect(countListeners()).toBe(0);
});

test('a listed document receives the changes of its row', () => {
  const list = watchTaskList([TASK]);
  const { receivedRecords } = watchTask();
  list.emitRecords([CHANGED_TASK]);
  expect(receivedRecords).toEqual([TASK, CHANGED_TASK]);
});

test('the row of a stale list is not reported as confirmed', () => {
  watchTaskList([TASK]).markStale();
  expect(watchTask().receivedRecords).toEqual([]);
});

test("a document of a stale list receives the list's next server result", () => {
  const list = watchTaskList([TASK]);
  list.markStale();
  const { receivedRecords } = watchTask();
  list.emitRecords([CHANGED_TASK]);
  expect(receivedRecords).toEqual([CHANGED_TASK]);
});

test('a confirmed list is preferred to a stale one', () => {
  watchTaskList([TASK]).markStale();
  watchTaskList([CHANGED_TASK]);
  expect(watchTask().receivedRecords).toEqual([CHANGED_TASK]);
});

test('a list is shared again after its next server result', () => {
  const list = watchTaskList([TASK]);
  list.markStale();
  list.emitRecords([TASK]);
  expect(watchTask().receivedRecords).toEqual([TASK]);
});

test('a row of another collection with the same id is not used', () => {
  watchTaskList([TASK]);
  watchTask('taskDetails/a');
  expect(countListeners('taskDetails/a')).toBe(1);
});

test('a document that enters a list closes its listener', () => {
  watchTask();
  watchTaskList([TASK]);
  expect(countListeners()).toBe(0);
});

test.each([
  ['drops it', (list) => list.emitRecords([])],
  ['is stopped', (list) => list.stop()],
  ['fails', (list) => list.emitError(new AppError('forbidden'))],
])('a document opens a listener when its list %s', (_description, changeList) => {
  const list = watchTaskList([TASK]);
  watchTask();
  changeList(list);
  expect(countListeners()).toBe(1);
});

test('a document that moves between two lists in one snapshot opens no listener', () => {
  const [firstList, secondList] = [watchTaskList([TASK]), watchTaskList([])];
  watchTask();
  const watchDocument = jest.spyOn(connection.firestoreClient, 'watchDocument');
  firstList.emitRecords([]);
  secondList.emitRecords([CHANGED_TASK]);
  jest.runOnlyPendingTimers();
  expect(watchDocument).not.toHaveBeenCalled();
});

test('a document that is stopped during a handover opens no listener', () => {
  const list = watchTaskList([TASK]);
  const { stop } = watchTask();
  list.emitRecords([]);
  stop();
  expect(countListeners()).toBe(0);
});

test('a document that is opened halfway through a move ends with the row of its new list', () => {
  const oldList = watchTaskList([TASK]);
  watchTaskList([CHANGED_TASK]);
  const { receivedRecords } = watchTask();
  oldList.emitRecords([]);
  jest.runOnlyPendingTimers();
  expect(receivedRecords.at(-1)).toEqual(CHANGED_TASK);
});
