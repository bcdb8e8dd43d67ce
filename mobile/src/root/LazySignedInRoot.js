import { useEffect, useState } from 'react';
import StartupScreen from '../screens/account/StartupScreen';
import { getConnection } from '../store/environment';
import { useNetworkStore } from '../store/network';

export const loadRootModule = async () => import('./SignedInRoot');

/** A failure is ignored here, and reported when the code is needed. */
export function preloadSignedInCode() {
  Promise.allSettled([loadRootModule(), getConnection().loadFirestoreClient()]);
}

/**
 * Loads all signed-in code as one chunk. With a chunk for each role, Expo would move the modules
 * that they share into a common chunk, which a browser loads before sign-in. `React.lazy` is not
 * used because it shows its fallback for at least 300 ms and never retries a failed download.
 */
export default function LazySignedInRoot() {
  const [rootModule, setRootModule] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!error) loadRootModule().then(setRootModule, setError);
  }, [error]);

  useEffect(
    () =>
      useNetworkStore.subscribe(({ isOnline }) => {
        if (isOnline) setError(null);
      }),
    [],
  );

  if (error && error.name !== 'AsyncRequireError') throw error;
  if (error) return <StartupScreen error="unreachable" onRetry={() => setError(null)} />;
  if (!rootModule) return <StartupScreen />;
  const SignedInRoot = rootModule.default;
  return <SignedInRoot />;
}
