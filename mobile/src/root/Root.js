import CrashBoundary from '../components/ui/CrashBoundary';
import SignInScreen from '../screens/account/SignInScreen';
import { useSessionStore } from '../store/session';
import LazySignedInRoot from './LazySignedInRoot';

export default function Root() {
  const userId = useSessionStore((session) => session.userId);
  return <CrashBoundary>{userId ? <LazySignedInRoot /> : <SignInScreen />}</CrashBoundary>;
}
