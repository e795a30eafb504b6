import { createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';
import { api, TAGS } from '../services/api';
import { signedOut } from './sessionSlice';

const HEALTH_POLL_INTERVAL_MS = 3000;

// Search results and Flow are left out, so that they do not reorder without a visible cause.
const ACCOUNT_DATA_TAGS = TAGS.filter((tag) => !['Search', 'List'].includes(tag));

// Each of these errors means that loaded screens show something that has ended or been removed.
const STALE_DATA_CODES = [
  'not_found',
  'not_on_sale',
  'sold_out',
  'sold_out_at_branch',
  'branch_closed',
  'request_not_open',
  'offer_not_live',
  'order_finished',
  'already_decided',
  'already_done',
];

const isMutation = (action) => action.meta.arg.type === 'mutation';

/** Reloads what may have changed, or failed to load, while the socket was disconnected. */
export const refreshAfterDisconnection = () => (dispatch, getState) => {
  dispatch(api.util.invalidateTags(ACCOUNT_DATA_TAGS));
  for (const [name, endpoint] of Object.entries(api.endpoints)) {
    for (const args of api.util.selectCachedArgsForQuery(getState(), name)) {
      if (!endpoint.select(args)(getState()).error?.canRetry) continue;
      dispatch(endpoint.initiate(args, { subscribe: false, forceRefetch: true }));
    }
  }
};

async function refreshWhenReachable(_action, { dispatch, extra, delay, cancelActiveListeners }) {
  cancelActiveListeners();
  const checkHealth = () =>
    extra.server.request({ method: 'get', url: '/health' }).catch(() => null);
  // Reloading during the outage would only add an error to every screen.
  while (!(await checkHealth())) await delay(HEALTH_POLL_INTERVAL_MS);
  dispatch(api.util.invalidateTags(ACCOUNT_DATA_TAGS));
}

/** Middleware that reloads cached queries when a failed request shows that they are out of date. */
export function createQueryRefreshMiddleware(extra) {
  const { middleware, startListening } = createListenerMiddleware({ extra });
  const onRequestError = (matches, effect) =>
    startListening({
      predicate: (action) => isRejectedWithValue(action) && matches(action),
      effect,
    });

  onRequestError(({ payload }) => payload.isUnconfirmed, refreshWhenReachable);
  onRequestError(
    ({ payload }) => STALE_DATA_CODES.includes(payload.code),
    // A query that invalidated its own tag would fail and reload without end.
    (action, { dispatch }) =>
      dispatch(api.util.invalidateTags(isMutation(action) ? TAGS : ['List'])),
  );
  onRequestError(
    ({ payload }) => payload.code === 'account_suspended',
    (_action, { dispatch }) => dispatch(api.util.invalidateTags(['Me'])),
  );
  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(api.util.resetApiState()),
  });
  return middleware;
}
