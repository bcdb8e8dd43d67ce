import AsyncStorage from '@react-native-async-storage/async-storage';
import { flushPromises } from '../testing/flushPromises';
import { setUpTestApp } from '../testing/setUpTestApp';
import { accountStorage } from './accountStorage';
import { readCacheEntry, writeCacheEntry } from './offlineCache';
import { wipeTaskData } from './wipe';

jest.mock('../device/accountFiles', () => ({ deleteAccountFiles: jest.fn() }));

/** Holds the next read of the device's storage. Returns a function that ends it with no value. */
function holdNextRead() {
  let resolveRead;
  AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  return () => resolveRead(null);
}

beforeEach(() => {
  setUpTestApp();
});

test("a queued write of a task's cached copy does not outlive its wipe", async () => {
  writeCacheEntry('taskDetails/task-1', { data: { id: 'task-1' }, cachedAt: 0 });

  await wipeTaskData('task-1');

  expect(await readCacheEntry('taskDetails/task-1')).toBeNull();
});

test('a claim that is typed while the cache is being wiped is kept', async () => {
  const finishRead = holdNextRead();
  const wipe = wipeTaskData('task-1');
  await flushPromises();

  await accountStorage.setItem('form/proof/task-1', { amountPaise: '150' });
  finishRead();
  await wipe;

  expect(await accountStorage.getItem('form/proof/task-1')).toEqual({ amountPaise: '150' });
});
