import { Suspense, useMemo } from 'react';

import CrashBoundary from '../components/ui/CrashBoundary';
import Screen from '../components/ui/Screen';
import { ScreenContext } from '../components/ui/ScreenContext';
import Skeleton from '../components/ui/Skeleton';

/** The `screenLayout` of every navigator: an error boundary and a Suspense fallback for one screen. */
export default function RouteFrame({ navigation, options, hasTabBar = false, children }) {
  const hasHeader = options.headerShown !== false;
  const screenContext = useMemo(
    () => ({ isInNavigator: true, hasHeader, hasTabBar }),
    [hasHeader, hasTabBar],
  );
  const fallback = (
    <Screen>
      <Skeleton />
    </Screen>
  );
  return (
    <ScreenContext value={screenContext}>
      <CrashBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : null}>
        <Suspense fallback={fallback}>{children}</Suspense>
      </CrashBoundary>
    </ScreenContext>
  );
}
