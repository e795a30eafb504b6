import { prefetchSearch } from '../services/searchApi';
import { NEARBY_SELLERS, selectPlaceholderSellers } from './nearbySellers';
import { deviceReported } from './positionSlice';

/** Asks with no prompt. Problems are left for `usePositionTracking` to report. */
const prefetchPosition = () => async (dispatch, getState, services) => {
  function needsOrigin() {
    const { session, position } = getState();
    return Boolean(session.token) && !position.origin;
  }
  if (!needsOrigin()) return;
  const { fix } = await services.position.locate({ ask: false });
  if (fix && needsOrigin()) dispatch(deviceReported({ fix }));
};

/** Gets the position, and sends a buyer's first search unless Home has saved sellers to draw. */
export const prefetchHome = () => async (dispatch, getState) => {
  await dispatch(prefetchPosition());
  const state = getState();
  const isBuying = Boolean(state.session.token) && !state.session.businessId;
  if (isBuying && !selectPlaceholderSellers(state, state.position.origin)) {
    dispatch(prefetchSearch(NEARBY_SELLERS));
  }
};
