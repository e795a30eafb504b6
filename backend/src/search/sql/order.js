import { BAND_M, bandOf } from '@askaround/common/distance';

/** Nearest first, with a fixed order for ties. */
export const BY_DISTANCE = 'metres, business_id NULLS FIRST, slot, seq';

/** The order of results: by band, then boosted first, then by distance. */
export const BY_RANK = `metres / ${BAND_M}, NOT boosted, ${BY_DISTANCE}`;

/** A position that comes before every row at so many metres. */
export const startAt = (metres) => ({
  metres,
  businessId: '00000000-0000-0000-0000-000000000000',
  slot: -1,
  seq: -1,
});

/** Where the plain and the boosted rows go on, once all up to the row `after` have been shown. */
export function positionsAfter(after, radiusM) {
  if (!after) return { plain: startAt(0), boosted: startAt(0) };
  const bandStart = bandOf(after.metres) * BAND_M;
  return after.boosted
    ? { plain: startAt(bandStart), boosted: after }
    : { plain: after, boosted: startAt(Math.min(bandStart + BAND_M, radiusM + 1)) };
}
