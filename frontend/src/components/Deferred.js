import { useDeferredValue } from 'react';
import { View } from 'react-native';

/**
 * Mounts its children in a background render, which yields to the rest of the screen. Until then it
 * reserves `height`, so that nothing moves.
 */
export function Deferred({ height, children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <View style={{ height }} />;
}
