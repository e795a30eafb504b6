// Spots are indexed by their place on a stereographic map. It has no seam, and around any one point
// it stretches almost equally in every direction, so map order is almost distance order. The
// stretch is greatest due south, which gives exact bounds for turning one distance into the other.
import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { METRES } from './conditions.js';
import { statement } from './statement.js';

const DIAMETER = `${2 * EARTH_RADIUS_M}::float8`;
const HALF_ANGLE = 'radians(90 - ask.lat) / 2';

const leastMetresFor = (onMap) =>
  `floor(${DIAMETER} * (atan(tan(${HALF_ANGLE}) + (${onMap}) / ${DIAMETER}) - ${HALF_ANGLE}))::int`;

const ACROSS_MAP = 3e9;

// A circle that touches the rim may take in the South Pole, and with it every longitude.
function mayBeWithin(metres, centre) {
  const southmost = `${HALF_ANGLE} + (${metres} + 1) / ${DIAMETER}`;
  const onMap = `CASE WHEN ${southmost} < radians(179) / 2
    THEN ${DIAMETER} * (tan(${southmost}) - tan(${HALF_ANGLE})) ELSE ${ACROSS_MAP} END`;
  return `on_map <@ (box '(-1, -1), (1, 1)' * point(${onMap}, 0) + ${centre})`;
}

/** Spots outwards from a shelf's `centre`. No later one is nearer than a spot's `least_m`. */
export const nextSpots = (centre, metres, condition) => `
  SELECT business_id, slot, ${METRES} AS metres,
    ${leastMetresFor(`on_map <-> ${centre}`)} AS least_m
  FROM spots WHERE ${mayBeWithin(metres, centre)} AND ${condition}
  ORDER BY on_map <-> ${centre}`;

/** `FROM …` every spot in range, on the shelf of the search's category. */
export const SPOTS_IN_RANGE = `spots
  WHERE ${mayBeWithin('ask.radiusM', 'ask.plainCentre')} AND ${METRES} <= ask.radiusM`;

const FEW_BRANCHES = 100;

const findSome = statement(`
  SELECT count(*) AS branches, coalesce(array_agg(DISTINCT business_id), '{}') AS ids
  FROM (SELECT business_id FROM ${SPOTS_IN_RANGE} LIMIT ask.wanted) AS some_spots`);

/** The ids of all the sellers that a search can reach, or null if there are more than a few. */
export async function fewSellersOf(db, search) {
  if (search.businessId) return [search.businessId];
  const [{ branches, ids }] = await findSome(db, { wanted: FEW_BRANCHES }, search);
  return branches < FEW_BRANCHES ? ids : null;
}
