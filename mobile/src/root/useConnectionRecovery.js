import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getConnection } from '../store/environment';
import { restartFailedLiveSources } from '../store/liveSources';
import { useNetworkStore } from '../store/network';
import { waitForCacheReads } from '../store/offlineCache';
import { queryClient } from '../store/queryClient';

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
  onlineManager.setOnline(isOnline);
  syncFirestoreNetwork();
  if (isOnline) restartFailedLiveSources();
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  if (appState === 'active') restartFailedLiveSources();
}

/** Resumes listeners and queries when the network returns or the app comes to the foreground. */
export function useConnectionRecovery() {
  useEffect(() => {
    onlineManager.setOnline(useNetworkStore.getState().isOnline);
    syncFirestoreNetwork();
    queryClient.mount();
    const unsubscribeFromNetwork = useNetworkStore.subscribe(handleNetworkChange);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    return () => {
      queryClient.unmount();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, []);
}
