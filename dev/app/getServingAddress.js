import Constants from 'expo-constants';

/** Returns the `host:port` of the Expo server that served this bundle. */
export function getServingAddress() {
  return Constants.expoConfig.hostUri;
}
