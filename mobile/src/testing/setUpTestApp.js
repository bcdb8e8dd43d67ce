import { addResources, i18n } from '../i18n/i18n';
import { SIGNED_IN_RESOURCES } from '../i18n/signedInResources';
import { useObservedValuesStore } from '../store/accountStorage';
import { setEnvironment } from '../store/environment';
import { closeLiveSources } from '../store/liveSources';
import { useNetworkStore } from '../store/network';
import { queryClient } from '../store/queryClient';
import { useServerClockStore } from '../store/serverClock';
import { useSessionStore } from '../store/session';
import { createFakeConnection } from './createFakeConnection';

export const TEST_USER = {
  id: 'user-1',
  email: 'meera@example.com',
  role: 'advocate',
  state: 'active',
  fullName: 'Meera Nair',
  phone: null,
  language: 'en',
  verificationState: 'approved',
  verificationId: 'verification-1',
  billing: null,
  deletionRequestedAt: null,
};

addResources(SIGNED_IN_RESOURCES);

// A pending garbage collection timer would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });

/** Discards what the app holds in memory, as a restart does. AsyncStorage keeps its contents. */
export function resetMemory() {
  closeLiveSources();
  queryClient.clear();
}

afterAll(resetMemory);

/**
 * Puts the stores in the state of a started app: online, in English, and signed in as `TEST_USER`
 * with the overrides in `user`, or signed out when `user` is null. Returns the fake connection.
 */
export function setUpTestApp({ user = {}, runnerProfile = null, PaymentSheet = null } = {}) {
  const connection = createFakeConnection();
  const account = user && { ...TEST_USER, ...user };
  resetMemory();
  setEnvironment({ connection, PaymentSheet, settings: { supportEmail: 'help@example.com' } });
  useSessionStore.setState({
    userId: account?.id ?? null,
    user: account,
    runnerProfile,
    isEnding: false,
  });
  useObservedValuesStore.setState({}, true);
  useNetworkStore.setState({ isOnline: true });
  useServerClockStore.setState({ offsetMs: 0 });
  i18n.changeLanguage('en');
  return connection;
}
