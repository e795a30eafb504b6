import { useMemo } from 'react';
import { useConversationsInfiniteQuery } from '../services/chatApi';
import { chatCacheSlice } from '../store/offlineCacheSlices';
import { useOfflineCache } from './useOfflineCache';

/** The paged query of the account's threads. Its first page stays readable offline. */
export function useConversationList() {
  const query = useConversationsInfiniteQuery();
  const firstPage = query.currentData?.pages[0];
  const data = useMemo(() => firstPage && { pages: [firstPage] }, [firstPage]);
  const saved = useOfflineCache(chatCacheSlice, { query, key: 'list', data, pinned: true });
  return { ...query, currentData: query.currentData ?? saved };
}
