import { useEffect } from 'react';
import CrashBoundary from '../components/ui/CrashBoundary';
import SignInScreen from '../screens/account/SignInScreen';
import { getConnection } from '../store/environment';
import { watchNetwork } from '../store/network';
import { useSessionStore } from '../store/session';
import { useSignInStore } from '../store/signIn';
import LazySignedInRoot, { preloadSignedInCode } from './LazySignedInRoot';

export default function Root() {
  const userId = useSessionStore((session) => session.userId);
  const isAwaitingCode = useSignInStore((signIn) => signIn.codeRequest !== null);

  useEffect(() => watchNetwork(getConnection().healthUrl), []);

  useEffect(() => {
    if (isAwaitingCode) preloadSignedInCode();
  }, [isAwaitingCode]);

  return <CrashBoundary>{userId ? <LazySignedInRoot /> : <SignInScreen />}</CrashBoundary>;
}
