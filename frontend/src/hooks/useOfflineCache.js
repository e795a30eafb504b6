import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { isGone } from '../utils/queries';
import { useOnline } from './useOnline';

// Saving serializes the whole cache, so it waits until the data that has just arrived is drawn.
export const SAVE_DELAY_MS = 100;

/**
 * Saves `data`, a memoized part of `query`'s result, under `key` in an offline cache slice.
 * Returns the saved data while the API is unreachable, and otherwise undefined.
 */
export function useOfflineCache({ actions, selectors }, { query, key, data, pinned = false }) {
  const store = useStore();
  const isOnline = useOnline();
  const isUnreachable = !isOnline || Boolean(query.error?.canRetry && !query.isFetchNextPageError);
  const isDeleted = isGone(query.error);

  useEffect(() => {
    if (isDeleted) store.dispatch(actions.entryRemoved(key));
    if (isDeleted || !data) return undefined;
    const saveEntry = debounce(() => {
      // A screen stays mounted while it closes at sign-out, after the cache has been cleared.
      if (store.getState().session.token) store.dispatch(actions.entrySaved({ key, data, pinned }));
    }, SAVE_DELAY_MS);
    saveEntry();
    return saveEntry.flush;
  }, [store, actions, key, data, pinned, isDeleted]);

  return useSelector((state) => (isUnreachable ? selectors.selectData(state, key) : undefined));
}
