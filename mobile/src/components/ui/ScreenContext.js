import { createContext } from 'react';

/** Tells Screen its width, and which insets and keyboard handling its navigator provides. */
export const ScreenContext = createContext({
  isInNavigator: false,
  hasHeader: false,
  hasTabBar: false,
  isWide: false,
});
