import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { api } from '../services/api';

const hasPendingQuery = (state) =>
  Object.values(state[api.reducerPath].queries).some(({ status }) => status === 'pending');

/** Becomes true once no query has been pending for `idleMs` while `isEnabled`. */
export function useNetworkIdle(isEnabled, idleMs = 0) {
  const store = useStore();
  const [hasBeenIdle, setHasBeenIdle] = useState(false);

  // A selector would re-render the caller as each query starts and ends.
  useEffect(() => {
    if (!isEnabled || hasBeenIdle) return undefined;
    let timer;
    function updateTimer() {
      if (hasPendingQuery(store.getState())) {
        clearTimeout(timer);
        timer = undefined;
      } else {
        timer ??= setTimeout(() => setHasBeenIdle(true), idleMs);
      }
    }
    updateTimer();
    const unsubscribe = store.subscribe(updateTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, isEnabled, idleMs, hasBeenIdle]);

  return hasBeenIdle;
}
