import { useMemo } from 'react';
import { useConversationsInfiniteQuery } from '../services/chatApi';
import { chatCacheSlice } from '../store/offlineCacheSlices';
import { useOfflineCache } from './useOfflineCache';
import { useBusinessId } from './useSession';

/** The paged query of the current role's conversations. Its first page stays readable offline. */
export function useConversationList(queryOptions) {
  const businessId = useBusinessId();
  const query = useConversationsInfiniteQuery(businessId, queryOptions);
  const firstPage = query.currentData?.pages[0];
  const data = useMemo(() => firstPage && { pages: [firstPage] }, [firstPage]);
  const key = businessId ? `list ${businessId}` : 'list';
  const saved = useOfflineCache(chatCacheSlice, { query, key, data, pinned: true });
  return { ...query, currentData: query.currentData ?? saved };
}
