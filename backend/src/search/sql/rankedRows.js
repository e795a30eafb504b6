import { BAND_M } from '@askaround/common/distance';
import { SCANS, selectCandidatesById } from './candidates.js';
import { buildSortKey } from './order.js';
import { RAREST_WORDS } from './rarestWords.js';
import { buildResultJson } from './resultJson.js';
import { selectFirstRows } from './rowStream.js';
import { createStatementCache } from './statement.js';

// A boost beyond the band in which the unboosted scan ended sorts after every covered row.
const BOOSTED_SCAN_RADIUS = `least(params.scanRadiusM,
  (unboosted_scan.covered_m + 1) / ${BAND_M} * ${BAND_M} + ${BAND_M - 1})`;

/** Runs `query` with the scan's CTE and `${kind}_scan.covered_m` in scope. */
const runAfterScan = (kind, { cte, coveredM }, query) => `
  ${cte ? `WITH ${cte}` : ''}
  SELECT page.*
  FROM (SELECT greatest(${coveredM}, params.${kind}StartM - 1) AS covered_m OFFSET 0) AS ${kind}_scan,
    LATERAL (${query}) AS page`;

// An assumed boost is in no index, so its seller is added explicitly.
const addAssumedSeller = (candidates) => `
  SELECT * FROM (${candidates}) AS indexed WHERE business_id <> params.assumedBusinessId
  UNION ALL ${selectCandidatesById('boosted', 'SELECT params.assumedBusinessId')}`;

const countRowsBeforeScanEnd = (kind) => `count(*)
  FILTER (WHERE sort_key < ${buildSortKey(`${kind}_scan.covered_m + 1`, kind === 'boosted')})`;

// One row of two columns, because the driver's cost per cell is higher than that of parsing these.
const aggregateRows = ({ type, hasWords }, rows) => `
  SELECT string_agg(${buildResultJson(type)}, chr(10)) AS json_lines,
    json_build_object(
      'rowKeys', array_agg(ARRAY[metres, boosted::int, slot, seq]),
      'unboostedCoveredCount', ${countRowsBeforeScanEnd('unboosted')},
      'boostedCoveredCount', ${countRowsBeforeScanEnd('boosted')},
      'unboostedCoveredM', unboosted_scan.covered_m,
      'boostedCoveredM', boosted_scan.covered_m,
      'wordFrequency', ${hasWords ? '(SELECT uses FROM rarest_words)' : 0},
      'clock', (extract(epoch FROM params.clock) * 1e6)::bigint,
      'isClockExpired', params.clock < boosts_kept_since()
    ) AS summary
  FROM (${rows}) AS result`;

/**
 * The statement that scans for unboosted and boosted candidates and returns their first rows in
 * result order. For each scan, it counts the rows that sort before anything that the scan missed.
 */
export const getRankedRowsStatement = createStatementCache((options) => {
  const scans = SCANS[options.strategy];
  const unboosted = scans.unboosted('unboosted', options, 'params.scanRadiusM');
  const boosted = scans.boosted('boosted', options, BOOSTED_SCAN_RADIUS);
  const rows = selectFirstRows(
    options,
    unboosted.candidates,
    options.hasAssumption ? addAssumedSeller(boosted.candidates) : boosted.candidates,
  );
  const page = aggregateRows(options, rows);
  return `
    ${options.hasWords ? `WITH rarest_words AS MATERIALIZED (${RAREST_WORDS})` : ''}
    SELECT * FROM (
      ${runAfterScan('unboosted', unboosted, runAfterScan('boosted', boosted, page))}
    ) AS page`;
});
