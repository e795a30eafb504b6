import { branchesWithin, IS_ASSUMED_BOOSTED, IS_BOOSTED, MATCHES, METRES } from './conditions.js';
import { OWN_LISTINGS, ROWS } from './rows.js';
import { SOURCES } from './sources.js';
import { statement } from './statement.js';

const nearestOf = (rows) => `(
  SELECT found.* FROM placed AS seller, LATERAL (
    SELECT seller.metres[nth], seller.id AS business_id, seller.slots[nth] AS slot, seq,
      own.id, boosted, ends_fold
    FROM (${rows}) AS own
    WHERE (seller.metres[nth], seller.id, seller.slots[nth], seq)
        > (ask.fromM, ask.afterId, ask.afterSlot, ask.afterSeq)
    LIMIT ask.wanted
  ) AS found
  ORDER BY found.metres, business_id, slot, seq LIMIT ask.wanted)`;

function build({ source, type, kinds, isNarrowed, assumes }) {
  const isBoosted = assumes ? IS_ASSUMED_BOOSTED : IS_BOOSTED;
  // When most sellers on a walk have no match, it pays to ask that before measuring their branches.
  const hasMatch = `EXISTS (
    SELECT FROM ${OWN_LISTINGS} AND ${MATCHES[type]}
      ${kinds.includes('plain') ? '' : `AND ${isBoosted}`} OFFSET 0)`;

  return statement(`
    WITH ${SOURCES[source](type, kinds)},
    placed AS (
      SELECT seller.*, nearby.* FROM seller, LATERAL (
        SELECT array_agg(slot) AS slots, array_agg(metres) AS metres FROM (
          SELECT slot, ${METRES} AS metres
          FROM ${branchesWithin('seller.id', '(SELECT metres FROM horizon)')}
          ORDER BY metres, slot
        ) AS branch
        HAVING count(*) > 0
      ) AS nearby
      ${source === 'walk' && isNarrowed ? `WHERE ${hasMatch}` : ''}
    )
    SELECT (SELECT metres FROM horizon) AS horizon_m,
      (extract(epoch FROM ask.clock) * 1e6)::bigint AS clock,
      coalesce(json_agg(json_build_array(metres, business_id, slot, seq, id, boosted, ends_fold)), '[]') AS rows
    FROM (
      ${kinds.map((kind) => nearestOf(ROWS[type](kind === 'boosted', isBoosted))).join('UNION ALL')}
    ) AS found`);
}

const BEFORE_ALL = { businessId: '00000000-0000-0000-0000-000000000000', slot: -1, seq: -1 };
const statements = new Map();

/**
 * One trip to the database: the nearest `wanted` rows of each kind, among the next `batch`
 * candidates from a source. No row is missed between `fromM` and the `horizonM` that it returns.
 */
export async function runRound(db, search, { source, kinds, after = BEFORE_ALL, ...round }) {
  const { type, isNarrowed, assume } = search;
  const shape = { source, type, kinds, isNarrowed, assumes: Boolean(assume) };
  const key = Object.values(shape).join();
  if (!statements.has(key)) statements.set(key, build(shape));

  const [{ rows, ...outcome }] = await statements.get(key)(db, {
    ...search,
    ...round,
    shelf: (kinds.includes('plain') ? '' : '+') + (search.category ?? 'all'),
    afterId: after.businessId,
    afterSlot: after.slot,
    afterSeq: after.seq,
    assumedId: assume?.productId,
    assumedBoosted: assume?.boosted,
  });
  return {
    ...outcome,
    rows: rows.map(([metres, businessId, slot, seq, id, boosted, endsFold]) => ({
      metres,
      businessId,
      slot,
      seq,
      id,
      boosted,
      endsFold,
    })),
  };
}
