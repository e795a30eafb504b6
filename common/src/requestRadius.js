import { LIMITS } from './limits.js';

export const DEFAULT_REQUEST_RADIUS_KM = 10;

// A request's radius starts at the centre of the buyer's 500 m cell, at most this far from them.
const MAX_CELL_OFFSET_M = 360;

/** The radius for a request that must reach a seller `distanceM` away. Never below the default. */
export function getRadiusReaching(distanceM) {
  const radiusKm = Math.ceil((distanceM + MAX_CELL_OFFSET_M) / 1000);
  return Math.min(Math.max(radiusKm, DEFAULT_REQUEST_RADIUS_KM), LIMITS.radiusKm);
}
