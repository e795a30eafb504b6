import { LIMITS } from '@askaround/common/limits';
import { chatCacheSlice } from '../store/offlineCacheSlices';
import {
  getHistoryRange,
  mergeThread,
  toThread,
  trimToLatestPage,
  upsertMessages,
  withMessage,
} from '../utils/chatThread';
import { api, invalidateOnSuccess, pagedQuery } from './api';

// Long enough that a thread can be read again while offline.
const CACHE_TTL_SECONDS = 3600;

const SUMMARIES_TAG = { type: 'Conversation', id: 'summaries' };
// A blocked seller also leaves the buyer's search results.
const BLOCK_TAGS = ['Conversation', 'Order', 'Search'];
const getMessagesTag = (id) => ({ type: 'Conversation', id });

const buildMessagesRequest = (id, params) => ({
  url: `/conversations/${id}/messages`,
  params: { limit: LIMITS.pageRows, ...params },
});

const getRoleParams = (businessId) => (businessId ? { businessId } : { side: 'buyer' });

const selectThread = (state, id) => api.endpoints.chatThread.select(id)(state).data;

/** Only what changed, if the thread is cached and that fits a page. Otherwise its newest page. */
async function fetchThread(id, { getState }, _options, call) {
  const cached = selectThread(getState(), id);
  if (cached) {
    const { data, error } = await call(buildMessagesRequest(id, { since: cached.revision }));
    if (error) return { error };
    if (!data.nextCursor) return { data: toThread(data) };
  }
  const { data, error } = await call(buildMessagesRequest(id));
  return error ? { error } : { data: { ...toThread(data), ...getHistoryRange(data) } };
}

export const {
  useConversationsInfiniteQuery,
  useUnreadMessagesQuery,
  useConversationQuery,
  useOpenConversationQuery,
  useChatThreadQuery,
  useEarlierMessagesMutation,
  useSetBlockedMutation,
  useBlocksInfiniteQuery,
  useDeleteBlockMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: pagedQuery(build, {
      query: (businessId) => ({ url: '/conversations', params: getRoleParams(businessId) }),
      providesTags: [SUMMARIES_TAG],
    }),
    unreadMessages: build.query({
      query: (businessId) => ({ url: '/conversations/unread', params: getRoleParams(businessId) }),
      providesTags: [SUMMARIES_TAG],
    }),
    conversation: build.query({
      query: (id) => ({ url: `/conversations/${id}` }),
      providesTags: ['Conversation'],
      keepUnusedDataFor: CACHE_TTL_SECONDS,
    }),
    // A query, because the same subject always gives the same thread.
    openConversation: build.query({
      query: (body) => ({ method: 'post', url: '/conversations', body }),
      keepUnusedDataFor: CACHE_TTL_SECONDS,
    }),
    chatThread: build.query({
      queryFn: fetchThread,
      merge: mergeThread,
      providesTags: (_thread, _error, id) => [getMessagesTag(id)],
      keepUnusedDataFor: CACHE_TTL_SECONDS,
    }),
    earlierMessages: build.mutation({
      query: ({ id, cursor }) => buildMessagesRequest(id, { cursor }),
    }),
    setBlocked: build.mutation({
      query: ({ id, blocked, cancelOrders }) => ({
        method: blocked ? 'put' : 'delete',
        url: `/conversations/${id}/block`,
        body: blocked ? { cancelOrders } : undefined,
      }),
      invalidatesTags: invalidateOnSuccess(...BLOCK_TAGS),
    }),
    blocks: pagedQuery(build, {
      query: () => ({ url: '/me/blocks' }),
      providesTags: ['Conversation'],
    }),
    deleteBlock: build.mutation({
      query: (blockId) => ({ method: 'delete', url: `/me/blocks/${blockId}` }),
      invalidatesTags: invalidateOnSuccess(...BLOCK_TAGS),
    }),
  }),
});

const updateThread = (id, change) => api.util.updateQueryData('chatThread', id, change);

export const refreshSummaries = () => api.util.invalidateTags([SUMMARIES_TAG]);

/** Adds `message` to its thread's offline copy, also while that thread is not open. */
const saveMessageOffline = (message) => (dispatch, getState) => {
  const key = message.conversationId;
  const saved = chatCacheSlice.selectors.selectData(getState(), key);
  const thread = trimToLatestPage(withMessage(saved?.thread, message));
  dispatch(chatCacheSlice.actions.entrySaved({ key, data: { ...saved, thread } }));
};

/** Shows a new or changed message, and fetches whatever its revision says was skipped. */
export const messageArrived = (message) => (dispatch, getState) => {
  const { conversationId: id, revision } = message;
  const cached = selectThread(getState(), id);
  dispatch(saveMessageOffline(message));
  const isConsecutive = cached && revision <= cached.revision + 1;
  dispatch(
    updateThread(id, (thread) => {
      upsertMessages(thread, [message]);
      if (isConsecutive) thread.revision = Math.max(thread.revision, revision);
    }),
  );
  if (!isConsecutive) dispatch(api.util.invalidateTags([getMessagesTag(id)]));
};

export const receiptArrived = (receipt) => (dispatch, getState) => {
  const { conversationId: id, number } = receipt;
  // A first page that is still on its way may have been read before this receipt.
  if (!selectThread(getState(), id)) dispatch(api.util.invalidateTags([getMessagesTag(id)]));
  dispatch(
    updateThread(id, (thread) => {
      thread.readByOther = Math.max(thread.readByOther, number);
    }),
  );
};

export const earlierPageArrived = ({ id, cursor }, page) =>
  updateThread(id, (thread) => {
    upsertMessages(thread, page.items);
    if (thread.nextCursor === cursor) Object.assign(thread, getHistoryRange(page));
  });
