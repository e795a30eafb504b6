import { LIMITS } from '@askaround/common/limits';
import { keepMessages, mergeThread, reachOf, toThread } from '../utils/chatThread';
import { api, invalidateOnSuccess, pagedQuery } from './api';

// Long enough that a thread can be read again while the connection is away.
const KEEP_SECONDS = 3600;

const SUMMARIES = { type: 'Conversation', id: 'summaries' };
const messagesTag = (id) => ({ type: 'Conversation', id });

const messagesCall = (id, params) => ({
  url: `/conversations/${id}/messages`,
  params: { limit: LIMITS.pageRows, ...params },
});

const selectThread = (state, id) => api.endpoints.chatThread.select(id)(state).data;

/** Only what changed, if the thread is known and that fits a page. Otherwise its newest page. */
async function fetchThread(id, { getState }, _options, call) {
  const known = selectThread(getState(), id);
  if (known) {
    const { data, error } = await call(messagesCall(id, { since: known.revision }));
    if (error) return { error };
    if (!data.nextCursor) return { data: toThread(data) };
  }
  const { data, error } = await call(messagesCall(id));
  return error ? { error } : { data: { ...toThread(data), ...reachOf(data) } };
}

export const {
  useConversationsInfiniteQuery,
  useUnreadMessagesQuery,
  useConversationQuery,
  useOpenConversationQuery,
  useChatThreadQuery,
  useEarlierMessagesMutation,
  useBlockInChatMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: pagedQuery(build, {
      query: () => ({ url: '/conversations' }),
      providesTags: [SUMMARIES],
    }),
    unreadMessages: build.query({
      query: () => ({ url: '/conversations/unread' }),
      providesTags: [SUMMARIES],
    }),
    conversation: build.query({
      query: (id) => ({ url: `/conversations/${id}` }),
      providesTags: ['Conversation'],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    // A query, because the same subject always gives the same thread.
    openConversation: build.query({
      query: (body) => ({ method: 'post', url: '/conversations', body }),
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    chatThread: build.query({
      queryFn: fetchThread,
      merge: mergeThread,
      providesTags: (_thread, _error, id) => [messagesTag(id)],
      keepUnusedDataFor: KEEP_SECONDS,
    }),
    earlierMessages: build.mutation({ query: ({ id, cursor }) => messagesCall(id, { cursor }) }),
    blockInChat: build.mutation({
      query: ({ id, blocked }) => ({
        method: blocked ? 'put' : 'delete',
        url: `/conversations/${id}/block`,
      }),
      invalidatesTags: invalidateOnSuccess('Conversation'),
    }),
  }),
});

const updateThread = (id, change) => api.util.updateQueryData('chatThread', id, change);

export const refreshChats = () => api.util.invalidateTags(['Conversation']);

export const refreshSummaries = () => api.util.invalidateTags([SUMMARIES]);

/** Shows a new or changed message, and fetches whatever its revision says was skipped. */
export const messageArrived = (message) => (dispatch, getState) => {
  const { conversationId: id, revision } = message;
  const known = selectThread(getState(), id);
  const follows = known && revision <= known.revision + 1;
  dispatch(
    updateThread(id, (thread) => {
      keepMessages(thread, [message]);
      if (follows) thread.revision = Math.max(thread.revision, revision);
    }),
  );
  if (!follows) dispatch(api.util.invalidateTags([messagesTag(id)]));
};

export const receiptArrived = (receipt) => (dispatch, getState) => {
  const { conversationId: id, number } = receipt;
  // A first page that is still on its way may have been read before this receipt.
  if (!selectThread(getState(), id)) dispatch(api.util.invalidateTags([messagesTag(id)]));
  dispatch(
    updateThread(id, (thread) => {
      thread.readByOther = Math.max(thread.readByOther, number);
    }),
  );
};

export const earlierPageArrived = ({ id, cursor }, page) =>
  updateThread(id, (thread) => {
    keepMessages(thread, page.items);
    if (thread.nextCursor === cursor) Object.assign(thread, reachOf(page));
  });
