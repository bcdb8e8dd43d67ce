/**
 * A connection without Firebase. `listeners` holds the open listeners, each with its `path`, its
 * `range` and its observer's `onData` and `onError`.
 */
export function createFakeConnection() {
  const listeners = new Set();

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function getListeners(path) {
    return [...listeners].filter((listener) => listener.path === path);
  }

  const firebaseClient = {
    callFunction: jest.fn(async () => ({ serverTime: Date.now() })),
    signIn: jest.fn(),
    signOut: jest.fn(async () => {}),
    watchUserId: jest.fn(() => () => {}),
    getRoleClaim: jest.fn(),
  };

  const firestoreClient = {
    watchDocument: (path, observer) => addListener({ path, ...observer }),
    watchQuery: (descriptor, range, observer) => addListener({ ...descriptor, range, ...observer }),
    mergeDocument: jest.fn(async () => {}),
    setNetworkEnabled: jest.fn(async () => {}),
  };

  return {
    healthUrl: 'http://127.0.0.1/health',
    loadFirebaseClient: async () => firebaseClient,
    loadFirestoreClient: async () => firestoreClient,
    firebaseClient,
    firestoreClient,
    getListeners,

    /** Sends a server-confirmed record, or list of records, to the listeners of `path`. */
    emitData(path, data) {
      const lastCursor = Array.isArray(data) ? data.at(-1) : undefined;
      getListeners(path).forEach(({ onData }) => onData({ data, lastCursor }));
    },

    emitError: (path, error) => getListeners(path).forEach(({ onError }) => onError(error)),
  };
}
