// The location path: every business near the buyer is a candidate.
import sql from 'sql-template-tag';
import { buildDistance } from './geometry.js';
import { buildScanCondition } from './nearby.js';
import { runStatement } from './statement.js';

// A second attempt costs more than a generous first one.
const FREQUENCY_MARGIN = 1.9;
const VERIFIED_SHARE = 0.3;

/** How many of the nearest branches usually hold `rowCount` rows. It affects only the speed. */
function estimateBranchCount(search, rowCount) {
  const { type, perSeller, verified, category, level, totalBranchCount } = search;
  const branchesPerRow = type === 'businesses' || perSeller === 1 ? 1.3 : 0.65;
  const branchesPerMatch = totalBranchCount / (level.frequency ?? Infinity);
  const sellerShare = verified || (category === 'cash' && type === 'items') ? VERIFIED_SHARE : 1;
  return Math.ceil(
    (rowCount * (branchesPerRow + FREQUENCY_MARGIN * branchesPerMatch)) / sellerShare,
  );
}

/**
 * A distance that holds at least `branchCount` branches from `startM` on, or undefined if the radius
 * has fewer. Nearness in degrees is enough for that.
 */
async function findBranchDistance(db, search, startM, branchCount) {
  const scan = { boosted: search.only === 'boosted', reachM: search.radiusM };
  const [farthest] = await runStatement(
    db,
    sql`
      SELECT max(metres) AS metres
      FROM (
        SELECT ${buildDistance(search)} AS metres
        FROM branches
        WHERE ${buildScanCondition(search, scan)} AND ${buildDistance(search)} >= ${startM}
        ORDER BY lng_lat <-> point(${search.lng}, ${search.lat})
        LIMIT ${branchCount}
      ) AS nearest
      HAVING count(*) = ${branchCount}`,
  );
  return farthest?.metres;
}

/** Returns `findReach(startM, rowCount)`, which gives the `reachM` likely to hold that many rows. */
export const createLocationPath = (db, search) => async (startM, rowCount) => {
  const branchCount = estimateBranchCount(search, rowCount);
  if (!Number.isFinite(branchCount)) return { reachM: search.radiusM };
  const metres = await findBranchDistance(db, search, startM, branchCount);
  return { reachM: Math.min(metres ?? Infinity, search.radiusM) };
};
