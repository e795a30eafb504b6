import { deviceReported } from './positionSlice';

/**
 * Asks for the device's position, with no prompt, while the splash screen is still up, so that the
 * first render usually has an origin. Problems are left for `usePositionTracking` to report.
 */
export const prefetchPosition = () => async (dispatch, getState, services) => {
  function needsOrigin() {
    const { session, position } = getState();
    return Boolean(session.token) && !position.origin;
  }
  if (!needsOrigin()) return;
  const { fix } = await services.position.locate({ ask: false });
  if (fix && needsOrigin()) dispatch(deviceReported({ fix }));
};
