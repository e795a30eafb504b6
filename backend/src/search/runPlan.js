import { ApiError } from '../core/apiError.js';
import { getRankedRowsStatement } from './sql/rankedRows.js';
import { buildCellQueries, filterQueriesFor } from './tags.js';

const BOOSTED_SCAN_RADII_M = [2000, 4000, 8000];

function getCellRadii({ radiusM }, { strategy, scanRadiusM }) {
  if (strategy === 'textIndex') return [scanRadiusM];
  if (strategy === 'nearestFiltered') return [...BOOSTED_SCAN_RADII_M, radiusM, scanRadiusM];
  return [];
}

function parseRows(rowKeys, jsonLines) {
  if (!rowKeys) return [];
  return jsonLines.split('\n').map((json, index) => {
    const [metres, boosted, slot, seq] = rowKeys[index];
    return { metres, boosted: boosted === 1, slot, seq, json };
  });
}

/**
 * Runs the search statement once, with the scans of `plan`, and returns:
 *
 * - `rows`: in result order. The first `exactCount` of them have no missed row before them.
 * - `coveredM`: the distance up to which both scans missed nothing.
 */
export async function runPlan(db, search, range, plan) {
  const { after, assume } = search;
  const cellRadii = getCellRadii(search, plan);
  const tagQueries = cellRadii.length > 0 ? filterQueriesFor(search) : [];
  const runStatement = getRankedRowsStatement({
    type: search.type,
    strategy: plan.strategy,
    hasWords: search.words.length > 0,
    tagCount: tagQueries.length,
    startsAtOrigin: range.unboostedStartM === 0 && range.boostedStartM === 0,
    hasAssumption: Boolean(assume),
    foldsBoosted: search.only === 'boosted',
  });
  const values = {
    tagQueries,
    afterMetres: after?.metres,
    afterBoosted: after?.boosted,
    afterBusinessId: after?.businessId,
    afterSlot: after?.slot,
    afterSeq: after?.seq,
    assumedId: assume?.productId,
    assumedBusinessId: assume?.businessId,
    assumedBoosted: assume?.boosted,
    ...buildCellQueries(search, cellRadii),
  };

  const [{ summary, jsonLines }] = await runStatement(db, values, range, plan, search);
  if (summary.isClockExpired) throw new ApiError('bad_cursor');
  const { unboostedCoveredCount, unboostedCoveredM } = summary;
  return {
    rows: parseRows(summary.rowKeys, jsonLines),
    exactCount: Math.min(unboostedCoveredCount, summary.boostedCoveredCount),
    coveredM: Math.min(unboostedCoveredM, summary.boostedCoveredM),
    unboostedCoveredCount,
    unboostedCoveredM,
    isSparse: plan.strategy === 'textIndex',
    wordFrequency: summary.wordFrequency,
    clock: summary.clock,
  };
}
