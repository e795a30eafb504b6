import { LIMITS } from '@askaround/common/limits';
import { selectItemRows } from './itemRows.js';
import { createLocationPath } from './locationPath.js';
import { compareRows, getBandEnd, getPositionBefore, getStartPositions } from './order.js';
import { selectSellerRows } from './sellerRows.js';
import { createTextPath } from './textPath.js';

// How many pages of rows each attempt aims for. The last one reads the whole radius.
const REACH_FACTORS = [1, 4, 25, 150, Infinity];

/** The nearest of `rows`. Of equally near rows, the first. */
const findClosestRow = (rows) =>
  rows.reduce((closest, row) => (row.metres < closest.metres ? row : closest), rows[0]);

const getBusinessId = ({ businessId }) => businessId;

const canHaveRows = ({ start, reachM, businessIds }) =>
  start.metres <= reachM && businessIds?.length !== 0;

/** Reads unboosted rows up to `reachM`, and boosted rows up to the end of its band. */
async function selectRows(db, search, { starts, limit, reachM, candidates }) {
  const { type, only, radiusM, perSeller = null } = search;
  const unboosted = {
    boosted: false,
    start: starts.unboosted,
    reachM,
    businessIds: candidates?.map(getBusinessId),
    perSeller,
    limit,
  };
  const boosted = {
    ...unboosted,
    boosted: true,
    start: starts.boosted,
    reachM: Math.min(getBandEnd(reachM), radiusM),
    businessIds: candidates?.filter(({ hasBoost }) => hasBoost).map(getBusinessId),
    perSeller: only === 'boosted' ? perSeller : null,
  };
  const scans = only ? [{ boosted, unboosted }[only]] : [boosted, unboosted];
  const select = type === 'businesses' ? selectSellerRows : selectItemRows;

  const results = await Promise.all([
    ...scans.filter(canHaveRows).map((scan) => select(db, search, scan)),
    // In the one list a seller's own row has no matching item, so it is never boosted.
    type === 'all' && search.level.seller ? selectSellerRows(db, search, unboosted) : [],
  ]);
  return results.flat().sort(compareRows);
}

/**
 * Finds the first `limit` rows from `starts` on, and the `closest` row. Every row that `selectRows`
 * has not read sorts after all that it has, so the reach grows only until the page is full.
 */
async function findRowsFrom(db, search, starts, limit) {
  const { type, level, only, radiusM } = search;
  if (!level.item && (type === 'items' || !level.seller)) return { rows: [] };

  const findReach = (await createTextPath(db, search)) ?? createLocationPath(db, search);
  const startM = starts[only ?? 'unboosted'].metres;
  for (const factor of REACH_FACTORS) {
    const { reachM, candidates } = await findReach(startM, limit * factor);
    if (candidates?.length === 0) return { rows: [] };

    const rows = await selectRows(db, search, { starts, limit, reachM, candidates });
    const closest = findClosestRow(rows);
    if (reachM === radiusM || (rows.length >= limit && closest.metres <= reachM)) {
      return { rows: rows.slice(0, limit), closest };
    }
  }
}

/** The next `limit` rows after the row `after`, as `rows`, and the nearest of all, as `closest`. */
export const findRows = (db, search, { after, limit }) =>
  findRowsFrom(db, search, getStartPositions(after), limit);

/** The nearest row that is beyond the search's radius and within the largest radius, if any. */
export async function findNearestOutOfRange(db, search) {
  const radiusM = LIMITS.radiusKm * 1000;
  if (search.radiusM === radiusM) return undefined;
  const start = getPositionBefore(search.radiusM + 1);
  const starts = { boosted: start, unboosted: start };
  return (await findRowsFrom(db, { ...search, radiusM }, starts, 1)).closest;
}
