import { SECOND_MS } from '@dasti/domain/durations';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { syncServerClock } from './serverClock';

export const useNetworkStore = create(() => ({ isOnline: true }));

/** A captive portal also answers with status 200, so only our own response body counts. */
async function checkHealthResponse(response) {
  const { serverTime } = await response.json();
  if (!Number.isFinite(serverTime)) return false;
  syncServerClock(serverTime);
  return true;
}

function handleNetworkChange({ isConnected, isInternetReachable }) {
  const isOnline = isConnected === false ? false : isInternetReachable;
  // isInternetReachable is null or undefined while a probe is in flight.
  if (typeof isOnline === 'boolean') useNetworkStore.setState({ isOnline });
}

/** Probes the server now, which also corrects the server clock. */
export function probeNetwork() {
  NetInfo.refresh();
}

/** Keeps `isOnline` current by probing `healthUrl`. Returns a cleanup function. */
export function watchNetwork(healthUrl) {
  NetInfo.configure({
    useNativeReachability: false,
    shouldFetchWiFiSSID: false,
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: checkHealthResponse,
    reachabilityShortTimeout: 3 * SECOND_MS,
    reachabilityLongTimeout: 30 * SECOND_MS,
    reachabilityRequestTimeout: 15 * SECOND_MS,
  });
  const removeNetworkListener = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') probeNetwork();
  });
  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}
