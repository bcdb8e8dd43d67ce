import { useEffect } from 'react';
import CrashBoundary from '../components/ui/CrashBoundary';
import { useSessionStore } from '../store/session';
import { useSignInStore } from '../store/signIn';
import LazySignedInRoot, { preloadSignedInCode } from './LazySignedInRoot';

/** Required on first use, so that a signed-in start evaluates none of the sign-in screen. */
function LazySignInScreen() {
  const { default: SignInScreen } = require('../screens/account/SignInScreen');
  return <SignInScreen />;
}

export default function Root() {
  const userId = useSessionStore((session) => session.userId);
  const isAwaitingCode = useSignInStore((signIn) => signIn.codeRequest !== null);

  useEffect(() => {
    if (isAwaitingCode) preloadSignedInCode();
  }, [isAwaitingCode]);

  return <CrashBoundary>{userId ? <LazySignedInRoot /> : <LazySignInScreen />}</CrashBoundary>;
}
