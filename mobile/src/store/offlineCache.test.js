import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStoredText } from '../testing/readStoredText';
import { setUpTestApp } from '../testing/setUpTestApp';
import {
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  isAppendBeyondCache,
  readCacheEntry,
  writeCacheEntry,
} from './offlineCache';

beforeEach(() => {
  setUpTestApp();
});

test('keys carry the format version and the account', async () => {
  await writeCacheEntry('tasks/a', { data: 1 });
  expect(await AsyncStorage.getAllKeys()).toContain('dasti/v1/account/user-1/cache/tasks/a');
});

test("one account cannot read another account's entry", async () => {
  await writeCacheEntry('tasks/a', { data: 1 });
  setUpTestApp({ user: { id: 'user-2' } });
  expect(await readCacheEntry('tasks/a')).toBeNull();
});

test('a corrupt entry reads as missing', async () => {
  await AsyncStorage.setItem('dasti/v1/account/user-1/cache/tasks/a', '{"data":');
  expect(await readCacheEntry('tasks/a')).toBeNull();
});

test('an oversized list keeps its first rows and reports that there are more', async () => {
  const data = Array.from({ length: 1000 }, (_, index) => ({ id: index, title: 'क'.repeat(900) }));
  await writeCacheEntry('list', { data, hasMore: false });
  const entry = await readCacheEntry('list');
  expect(JSON.stringify(entry).length).toBeLessThanOrEqual(MAX_ENTRY_LENGTH);
  expect(entry).toEqual({ data: data.slice(0, 125), hasMore: true });
});

test('a list of many short rows keeps its first rows', async () => {
  const data = Array.from({ length: 400 }, (_, index) => ({ id: index }));
  await writeCacheEntry('list', { data, hasMore: false });
  expect(await readCacheEntry('list')).toEqual({ data: data.slice(0, 200), hasMore: true });
});

test('the oldest entry is evicted when the total length is exceeded', async () => {
  const data = 'x'.repeat(MAX_TOTAL_LENGTH / 10);
  for (let index = 0; index < 10; index++) await writeCacheEntry(`entry${index}`, { data });
  expect(await readCacheEntry('entry0')).toBeNull();
  expect(await readCacheEntry('entry1')).toEqual({ data });
});

test('the oldest entry is evicted when the entry count is exceeded', async () => {
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++) {
    await writeCacheEntry(`entry${index}`, { data: index });
  }
  expect(await readCacheEntry('entry0')).toBeNull();
  expect(await readCacheEntry('entry1')).toEqual({ data: 1 });
});

test('nothing is written for a suspended account', async () => {
  setUpTestApp({ user: { state: 'suspended' } });
  await writeCacheEntry('tasks/a', { data: 1 });
  expect(await readStoredText()).toBe('');
});

describe('isAppendBeyondCache', () => {
  const rows = Array.from({ length: 240 }, (_, index) => ({ id: `task-${index}` }));

  test.each([
    [true, 'a page after the kept rows', rows.slice(0, 220), rows],
    [false, 'a page among the kept rows', rows.slice(0, 180), rows.slice(0, 200)],
    [false, 'a new first row', rows.slice(1), rows],
    [false, 'the first snapshot', null, rows],
  ])('is %s for %s', (expected, _description, previousData, data) => {
    expect(isAppendBeyondCache(previousData, data)).toBe(expected);
  });
});
