import * as SecureStore from 'expo-secure-store';
import { initializeAuth } from 'firebase/auth';
import { enableNetwork, onSnapshot } from 'firebase/firestore';
import { httpsCallableFromURL } from 'firebase/functions';
import { createConnection } from './createConnection';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
}));
jest.mock('firebase/app', () => ({ initializeApp: () => ({}) }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: (storage) => ({ storage }),
}));
jest.mock('firebase/functions', () => ({
  getFunctions: () => ({}),
  httpsCallableFromURL: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({
  setLogLevel: jest.fn(),
  getFirestore: jest.fn(),
  doc: jest.fn(),
  onSnapshot: jest.fn(),
  enableNetwork: jest.fn(),
  disableNetwork: jest.fn(),
}));

let connection;

async function watchDocument() {
  const observer = { onData: jest.fn(), onError: jest.fn() };
  (await connection.loadFirestoreClient()).watchDocument('tasks/a', observer);
  const [, , emitSnapshot, emitError] = onSnapshot.mock.lastCall;
  return { ...observer, emitSnapshot, emitError };
}

async function callFailingFunction(functionsError) {
  httpsCallableFromURL.mockReturnValue(() => Promise.reject(functionsError));
  return (await connection.loadFirebaseClient()).callFunction('task', {});
}

beforeEach(() => {
  connection = createConnection({ firebaseOptions: {}, functionsUrl: 'http://127.0.0.1' });
});

test('Firebase starts once, when it is first needed', async () => {
  expect(initializeAuth).not.toHaveBeenCalled();
  await Promise.all([connection.loadFirebaseClient(), connection.loadFirestoreClient()]);
  expect(initializeAuth).toHaveBeenCalledTimes(1);
});

test('a failed start is tried again', async () => {
  initializeAuth.mockImplementationOnce(() => {
    throw new Error('Loading failed.');
  });
  await expect(connection.loadFirebaseClient()).rejects.toMatchObject({ code: 'unreachable' });
  await expect(connection.loadFirebaseClient()).resolves.toHaveProperty('callFunction');
});

test('Firebase Auth keeps the session in the secure store', async () => {
  await connection.loadFirebaseClient();
  const { persistence } = initializeAuth.mock.lastCall[1];
  await persistence.storage.setItem('firebase:authUser:key:[DEFAULT]', '{"uid":"user-1"}');
  expect(SecureStore.setItemAsync.mock.calls.map(([, value]) => value)).toContain(
    '{"uid":"user-1"}',
  );
});

test("a refusal has the server's code and details", async () => {
  const details = { code: 'code_incorrect', attemptsLeft: 4 };
  await expect(
    callFailingFunction({ code: 'functions/invalid-argument', details }),
  ).rejects.toMatchObject({
    code: 'code_incorrect',
    details: { attemptsLeft: 4 },
  });
});

test.each([
  ['no reply', 'unreachable', 'internal [0]'],
  ['an HTTP 500 from outside our handler', 'internal', 'internal [500]'],
])('a call with %s fails as %s', async (_description, expectedCode, message) => {
  await expect(callFailingFunction({ code: 'functions/internal', message })).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('the empty snapshot that Firestore emits offline is ignored', async () => {
  const { emitSnapshot, onData } = await watchDocument();
  emitSnapshot({ exists: () => false, metadata: { fromCache: true, hasPendingWrites: false } });
  expect(onData).not.toHaveBeenCalled();
});

test('a denied listener is forbidden', async () => {
  const { emitError, onError } = await watchDocument();
  emitError({ code: 'permission-denied' });
  expect(onError.mock.lastCall[0].code).toBe('forbidden');
});

test("Firestore's network is enabled only after it was disabled", async () => {
  const client = await connection.loadFirestoreClient();
  for (const isEnabled of [true, false, true, true]) await client.setNetworkEnabled(isEnabled);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
