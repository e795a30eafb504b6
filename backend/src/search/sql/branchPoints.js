// `branch_points` is indexed by stereographic projection. It has no discontinuity, and its scale
// around a point is nearly equal in every direction, so projected order is nearly distance order.
// The scale is greatest due south, which gives the bounds for converting between the distances.
import { EARTH_RADIUS_M } from '@askaround/common/distance';
import { METRES } from './conditions.js';

const LAYER_DIAMETER = 3e9;
const EARTH_DIAMETER = `${2 * EARTH_RADIUS_M}::float8`;
const HALF_COLATITUDE = 'radians(90 - params.lat) / 2';

const buildBoxCondition = (metres, centre) => `projected <@ (box '(-1, -1), (1, 1)'
  * point(least((${metres} + 1) * params.maxScale, ${LAYER_DIAMETER}), 0) + ${centre})`;

/** Selects the points at the `batchSize` distinct positions nearest to `centre`. */
export const selectNearestPoints = ({ centre, maxMetres, condition, batchSize }) => `
  SELECT * FROM (
    SELECT business_id, slot, ${METRES} AS metres, projected <-> ${centre} AS projected_distance,
      dense_rank() OVER (ORDER BY projected <-> ${centre} ROWS CURRENT ROW) AS position_rank
    FROM branch_points WHERE ${buildBoxCondition(maxMetres, centre)} AND ${condition}
  ) AS ranked
  WHERE position_rank <= ${batchSize}`;

/** For a row of `selectNearestPoints`, a lower bound on the `metres` of every later row. */
export const MIN_LATER_METRES = `floor(${EARTH_DIAMETER} *
  (atan(tan(${HALF_COLATITUDE}) + projected_distance / ${EARTH_DIAMETER}) - ${HALF_COLATITUDE}))::int`;

/** `FROM …` every point within `params.radiusM`, in the layer of `params.category`. */
export const POINTS_IN_RANGE = `branch_points
  WHERE ${buildBoxCondition('params.radiusM', 'params.unboostedCentre')}
    AND ${METRES} <= params.radiusM`;
