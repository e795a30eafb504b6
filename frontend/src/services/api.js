import { createApi } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { signedOut } from '../store/sessionSlice';
import { i18n } from './i18n';

export const TAGS = [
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

// The last unconfirmed write to each address. Sending it again is a retry, and keeps its key.
const unconfirmed = new Map();

function keyFor(subject, { method, body }) {
  const content = JSON.stringify([method, body]);
  if (unconfirmed.get(subject)?.content !== content) {
    unconfirmed.set(subject, { content, key: randomUUID() });
  }
  return unconfirmed.get(subject).key;
}

/** Once the person has left a screen, the same write again is a new wish and not a retry. */
export const forgetUnconfirmedWrites = () => unconfirmed.clear();

function describeFailure({ response }) {
  const refusal = response?.data?.error;
  if (!refusal)
    return { code: 'unreachable', message: i18n.t('common.unreachable'), canRetry: true };
  const { status } = response;
  return { ...refusal, status, canRetry: status >= 500 || status === 429 };
}

async function baseQuery(call, { dispatch, getState, extra, signal }) {
  const { method = 'get', url, params, body, subject = url, headers, ...options } = call;
  const { token } = getState().session;
  const isWrite = method !== 'get';
  try {
    const { data } = await extra.server.request({
      ...options,
      method,
      url,
      params,
      signal,
      data: body,
      headers: {
        ...headers,
        'Accept-Language': i18n.language,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isWrite && { 'Idempotency-Key': keyFor(subject, call) }),
      },
    });
    if (isWrite) unconfirmed.delete(subject);
    return { data };
  } catch (failure) {
    const error = describeFailure(failure);
    // A late refusal of an old token must not end a newer session.
    if (error.status === 401 && token && token === getState().session.token) dispatch(signedOut());
    return { error };
  }
}

/** Each area injects its endpoints. Errors are `{code, message, fields, canRetry}`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** An endpoint for a `{items, nextCursor}` list. `query` returns the call for page one. */
export const pagedQuery = (build, { query, ...definition }) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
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
