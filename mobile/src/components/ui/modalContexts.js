import { createContext } from 'react';

/** False in a screen that another screen or tab has replaced. */
export const IsScreenFocusedContext = createContext(true);

/** True in the content that the app lock covers. */
export const IsAppLockedContext = createContext(false);
