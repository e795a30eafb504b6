import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isGone } from '../utils/queries';
import { useOnline } from './useOnline';
import { useToken } from './useSession';

/**
 * Saves `data`, a memoized part of `query`'s result, under `key` in an offline cache slice.
 * Returns the saved data while the API is unreachable, and otherwise undefined.
 */
export function useOfflineCache({ actions, selectors }, { query, key, data, pinned = false }) {
  const dispatch = useDispatch();
  const isSignedIn = Boolean(useToken());
  const isOnline = useOnline();
  const isUnreachable = !isOnline || Boolean(query.error?.canRetry && !query.isFetchNextPageError);
  const isDeleted = isGone(query.error);

  useEffect(() => {
    // A screen stays mounted while it closes at sign-out, after the cache has been cleared.
    if (!isSignedIn) return;
    if (isDeleted) dispatch(actions.entryRemoved(key));
    else if (data) dispatch(actions.entrySaved({ key, data, pinned }));
  }, [dispatch, actions, key, data, pinned, isDeleted, isSignedIn]);

  return useSelector((state) => (isUnreachable ? selectors.selectData(state, key) : undefined));
}
