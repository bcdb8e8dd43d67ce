import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';
import { credentialStorage } from './credentialStorage';

// Only the native module is mocked, so the library's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    items,
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => items.set(key, value)),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
  };
});

const FIREBASE_KEY = 'firebase:authUser:api_key:[DEFAULT]';
const LONG_VALUE = JSON.stringify({ name: 'मीरा 😀'.repeat(700), token: 'x'.repeat(3000) });

beforeEach(() => NativeSecureStore.items.clear());

test("stores a long value under Firebase's key", async () => {
  await credentialStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  expect(await credentialStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('writes items of valid UTF-8 and at most 2048 bytes', async () => {
  await credentialStorage.setItem(FIREBASE_KEY, `a${'😀'.repeat(2000)}`);
  for (const item of NativeSecureStore.items.values()) {
    expect(Buffer.byteLength(item)).toBeLessThanOrEqual(2048);
    expect(Buffer.from(item).toString()).toBe(item);
  }
});

test('returns null for a missing key', async () => {
  expect(await credentialStorage.getItem(FIREBASE_KEY)).toBeNull();
});

test('keeps keys apart that differ only in a disallowed character', async () => {
  await credentialStorage.setItem('a:b', 'colon');
  await credentialStorage.setItem('a_b', 'underscore');
  expect(await credentialStorage.getItem('a:b')).toBe('colon');
});

test('keeps the old value when a write is interrupted', async () => {
  await credentialStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  NativeSecureStore.setValueWithKeyAsync.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(credentialStorage.setItem(FIREBASE_KEY, 'y'.repeat(3000))).rejects.toThrow();
  expect(await credentialStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('leaves no item behind after a value shrinks and is removed', async () => {
  await credentialStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await credentialStorage.setItem(FIREBASE_KEY, 'short');
  await credentialStorage.removeItem(FIREBASE_KEY);
  expect([...NativeSecureStore.items.keys()]).toEqual([]);
});
