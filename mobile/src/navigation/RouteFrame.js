import { useMemo } from 'react';

import CrashBoundary from '../components/ui/CrashBoundary';
import { ScreenContext } from '../components/ui/ScreenContext';

/** The `screenLayout` of every navigator: the layout context and error boundary of one screen. */
export default function RouteFrame({ navigation, options, hasTabBar = false, children }) {
  const hasHeader = options.headerShown !== false;
  const isWide = options.wide === true;
  const screenContext = useMemo(
    () => ({ isInNavigator: true, hasHeader, hasTabBar, isWide }),
    [hasHeader, hasTabBar, isWide],
  );
  return (
    <ScreenContext value={screenContext}>
      <CrashBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : null}>
        {children}
      </CrashBoundary>
    </ScreenContext>
  );
}
