import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getConnection } from '../store/environment';
import { restartFailedLiveSources } from '../store/liveSources';
import { useNetworkStore } from '../store/network';
import { waitForCacheReads } from '../store/offlineCache';

/** Firestore would otherwise wait out a retry delay of up to a minute after the network returns. */
async function syncFirestoreNetwork() {
  await waitForCacheReads();
  // A client that failed to load has no connection to switch, and its listeners report the failure.
  const client = await getConnection()
    .loadFirestoreClient()
    .catch(() => null);
  await client?.setNetworkEnabled(useNetworkStore.getState().isOnline);
}

function handleNetworkChange({ isOnline }, previous) {
  if (isOnline === previous.isOnline) return;
  syncFirestoreNetwork();
  if (isOnline) restartFailedLiveSources();
}

function handleAppStateChange(appState) {
  if (appState === 'active') restartFailedLiveSources();
}

/** Resumes listeners when the network returns or the app comes to the foreground. */
export function useConnectionRecovery() {
  useEffect(() => {
    syncFirestoreNetwork();
    const unsubscribeFromNetwork = useNetworkStore.subscribe(handleNetworkChange);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, []);
}
