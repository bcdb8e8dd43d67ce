import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import CrashBoundary from '../components/ui/CrashBoundary';
import { IsScreenFocusedContext } from '../components/ui/modalContexts';
import { ScreenContext } from '../components/ui/ScreenContext';

/**
 * A link or an alert for another record replaces the params of the open screen. This key remounts
 * the screen, so that a sheet that was opened for one task cannot act on another.
 */
function getRecordKey({ params = {} }) {
  const idEntries = Object.entries(params).filter(([name]) => name.endsWith('Id'));
  return JSON.stringify(idEntries);
}

/** The `screenLayout` of every navigator: the contexts and error boundary of one screen. */
export default function RouteFrame({ route, navigation, options, hasTabBar = false, children }) {
  const isFocused = useIsFocused();
  const hasHeader = options.headerShown !== false;
  const isWide = options.wide === true;
  const screenContext = useMemo(
    () => ({ isInNavigator: true, hasHeader, hasTabBar, isWide }),
    [hasHeader, hasTabBar, isWide],
  );
  return (
    <ScreenContext value={screenContext}>
      <IsScreenFocusedContext value={isFocused}>
        <CrashBoundary
          key={getRecordKey(route)}
          onGoBack={navigation.canGoBack() ? navigation.goBack : null}
        >
          {children}
        </CrashBoundary>
      </IsScreenFocusedContext>
    </ScreenContext>
  );
}
