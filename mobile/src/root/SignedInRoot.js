import AppLockGate from '../components/account/AppLockGate';
import SignOutButton from '../components/account/SignOutButton';
import { addResources } from '../i18n/i18n';
import { SIGNED_IN_RESOURCES } from '../i18n/signedInResources';
import ErasedScreen from '../screens/account/ErasedScreen';
import StartupScreen from '../screens/account/StartupScreen';
import { useSessionStore } from '../store/session';
import AccountNavigator from './AccountNavigator';
import CancelledTaskCleanup from './CancelledTaskCleanup';
import { useAccountSync } from './useAccountSync';
import { useConnectionRecovery } from './useConnectionRecovery';
import { useLanguageSync } from './useLanguageSync';

addResources(SIGNED_IN_RESOURCES);

function ActiveSession() {
  const user = useSessionStore((session) => session.user);
  const { error, retry } = useAccountSync();
  useConnectionRecovery();
  useLanguageSync(user);

  if (!user) {
    return (
      <StartupScreen error={error} onRetry={retry}>
        <SignOutButton variant="onDark" />
      </StartupScreen>
    );
  }
  if (user.state === 'erased') return <ErasedScreen />;
  return (
    <AppLockGate>
      <AccountNavigator user={user} />
      {user.role === 'runner' && user.state === 'active' && <CancelledTaskCleanup />}
    </AppLockGate>
  );
}

export default function SignedInRoot() {
  const isEnding = useSessionStore((session) => session.isEnding);
  return isEnding ? <StartupScreen /> : <ActiveSession />;
}
