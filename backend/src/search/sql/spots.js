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

// A circle that takes in the South Pole has no edge on the map.
function mostOnMapFor(metres) {
  const southmost = `${HALF_ANGLE} + (${metres} + 1) / ${DIAMETER}`;
  return `CASE WHEN ${southmost} < pi() / 2
    THEN ${DIAMETER} * (tan(${southmost}) - tan(${HALF_ANGLE})) ELSE 1e30 END`;
}

const mayBeWithin = (metres) => `on_map <@ circle(ask.onMap, ${mostOnMapFor(metres)})`;

/** A shelf's spots, outwards. No spot that comes after one is nearer than its `least_m`. */
export const nextSpots = (shelf, metres, condition) => `
  SELECT business_id, slot, ${METRES} AS metres,
    ${leastMetresFor('on_map <-> ask.onMap')} AS least_m
  FROM spots WHERE spots.shelf = ${shelf} AND ${mayBeWithin(metres)} AND ${condition}
  ORDER BY on_map <-> ask.onMap`;

/** `FROM …` every spot of a shelf that is in range. */
export const SPOTS_IN_RANGE = `spots
  WHERE spots.shelf = ask.shelf AND ${METRES} <= ask.radiusM
    AND ${mayBeWithin('ask.radiusM')}`;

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
