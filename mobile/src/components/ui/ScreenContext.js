import { createContext } from 'react';

/** Tells Screen which insets and keyboard handling the surrounding navigator already provides. */
export const ScreenContext = createContext({
  isInNavigator: false,
  hasHeader: false,
  hasTabBar: false,
});
