import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './httpClient';
import { sendWrite } from './writes';

export const TAGS = [
  // Provided by every paged list.
  'List',
  'Me',
  'Credits',
  'Business',
  'Branch',
  'Product',
  'Search',
  'Verification',
  'Request',
  'Demand',
  'Order',
  'Member',
  'Conversation',
  'Saved',
  'Report',
  'Notification',
];

/**
 * A call is `{method, url, params, body}`. A write can also have:
 *
 * - `subject`: what it creates or changes, when that is narrower than its `url` (see writes.js).
 * - `isRepeatable`: sending it twice does no harm, so its outcome is not tracked.
 */
async function baseQuery({ isRepeatable, ...call }, queryApi) {
  if (queryApi.type !== 'mutation') {
    const { data, error } = await sendRequest(call, queryApi);
    return error ? { error: { ...error, reloadsOnReconnect: error.canRetry } } : { data };
  }
  const isWrite = (call.method ?? 'get') !== 'get';
  // The server stores idempotency keys per user.
  const isSignedIn = Boolean(queryApi.getState().session.token);
  return (isWrite && isSignedIn && !isRepeatable ? sendWrite : sendRequest)(call, queryApi);
}

/** Each area injects its endpoints. Errors are `{code, message, fields, canRetry}`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** An endpoint for a `{items, nextCursor}` list. `query` returns the call for page one. */
export const pagedQuery = (build, { query, providesTags = [], ...definition }) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
    ...definition,
    providesTags: (_pages, error) =>
      error && !error.canRetry ? providesTags : [...providesTags, 'List'],
    query({ queryArg, pageParam }) {
      const call = query(queryArg);
      return { ...call, params: { ...call.params, cursor: pageParam || undefined } };
    },
  });

/** For `invalidatesTags`: reloads these once a write has succeeded. */
export const invalidateOnSuccess =
  (...tags) =>
  (_reply, error) =>
    error ? [] : tags;

/** Reloads after a refusal too, which often means that the screen is behind: a new price, say. */
export const invalidateOnResponse =
  (...tags) =>
  (_reply, error) =>
    error?.canRetry ? [] : tags;
