import { createContext } from 'react';

/** Holds the function that opens the operator's drawer on a narrow screen. */
export const OpenDrawerContext = createContext(null);
