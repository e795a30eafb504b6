import { BAND_M, bandOf } from '@askaround/common/distance';
import { LIMITS } from '@askaround/common/limits';

export const MAX_RADIUS_M = LIMITS.radiusKm * 1000;

const OUT_OF_RANGE_GROUP = 1000;
const KEYS_PER_GROUP = 1_000_000;

/**
 * SQL for the order of results as one integer: by band, then boosted first, then by distance. Rows
 * beyond `params.radiusM` come last, by distance alone.
 */
export const buildSortKey = (metres, boosted) => `(${metres} + ${KEYS_PER_GROUP} *
  CASE WHEN ${metres} > params.radiusM THEN ${OUT_OF_RANGE_GROUP}
    ELSE (${metres}) / ${BAND_M} * 2 + (NOT ${boosted})::int END)`;

/** The minimum distances of the unboosted and the boosted rows that sort after the row `after`. */
export function getStartDistances(after, radiusM) {
  if (!after) return { unboostedStartM: 0, boostedStartM: 0 };
  const bandStartM = bandOf(after.metres) * BAND_M;
  return after.boosted
    ? { unboostedStartM: bandStartM, boostedStartM: after.metres }
    : { unboostedStartM: after.metres, boostedStartM: Math.min(bandStartM + BAND_M, radiusM + 1) };
}
