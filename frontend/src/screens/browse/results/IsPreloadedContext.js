import { createContext } from 'react';

/** True while Home has only preloaded Results, which then sends no search and takes no keyboard. */
export const IsPreloadedContext = createContext(false);
