import { AppError } from './AppError';

/** On a phone `import()` evaluates a module at once. Yielding first lets a pending frame draw. */
function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A failure is not memoized, because in a browser it means that a script did not download. */
function memoizeLoader(load) {
  let promise = null;
  return () => {
    promise ??= yieldToEventLoop()
      .then(load)
      .catch((cause) => {
        promise = null;
        throw new AppError('unreachable', { cause });
      });
    return promise;
  };
}

/**
 * Describes the Firebase project. No Firebase module is loaded until a client is first requested.
 * `configureAuth(auth, sdk)` and `configureFirestore(db, sdk)` are optional. Each is called
 * synchronously after its service is created, with that service's `firebase/*` module.
 */
export function createConnection({
  firebaseOptions,
  functionsUrl,
  configureAuth,
  configureFirestore,
}) {
  const loadFirebaseClient = memoizeLoader(async () => {
    const { createFirebaseClient } = await import('./createFirebaseClient');
    return createFirebaseClient({ firebaseOptions, functionsUrl, configureAuth });
  });

  const loadFirestoreClient = memoizeLoader(async () => {
    const [{ app }, { createFirestoreClient }] = await Promise.all([
      loadFirebaseClient(),
      import('./createFirestoreClient'),
    ]);
    return createFirestoreClient({ app, configureFirestore });
  });

  return { healthUrl: `${functionsUrl}/health`, loadFirebaseClient, loadFirestoreClient };
}
