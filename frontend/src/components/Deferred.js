import { useDeferredValue } from 'react';

/** Shows `fallback` until its children mount in a background render, after the rest of the screen. */
export function Deferred({ fallback = null, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : fallback;
}
