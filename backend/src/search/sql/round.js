import { refusal } from '../../core/refusal.js';
import { tagQueriesFor } from '../tags.js';
import { branchesWithin, IS_ASSUMED_BOOSTED, IS_BOOSTED, MATCHES, METRES } from './conditions.js';
import { OWN_LISTINGS, ROWS } from './rows.js';
import { SOURCES } from './sources.js';
import { statementsBy } from './statement.js';

const nearestOfKind = (kind, rows) => `(
  SELECT coalesce(json_agg(nearest), '[]') FROM (
    SELECT found.* FROM placed AS seller, LATERAL (
      SELECT seller.metres[nth], seller.id AS "businessId", seller.slots[nth] AS slot, seq,
        own.id, boosted, ends_fold AS "endsFold"
      FROM (${rows}) AS own
      WHERE (seller.metres[nth], seller.id, seller.slots[nth], seq)
        > (ask.${kind}Metres, ask.${kind}Id, ask.${kind}Slot, ask.${kind}Seq)
      LIMIT ask.wanted
    ) AS found
    ORDER BY found.metres, "businessId", slot, seq LIMIT ask.wanted
  ) AS nearest) AS ${kind}`;

const statementFor = statementsBy((shape) => {
  const { source, type, kinds, isNarrowed, assumes, foldsBoosts } = shape;
  const isBoosted = assumes ? IS_ASSUMED_BOOSTED : IS_BOOSTED;
  const rowsOf = (kind) =>
    ROWS[type]({ boosted: kind === 'boosted', folds: kind === 'plain' || foldsBoosts, isBoosted });
  const worthPlacing = [
    // A sift has already checked that its sellers have a match.
    isNarrowed &&
      source !== 'sift' &&
      `EXISTS (SELECT FROM ${OWN_LISTINGS} AND ${MATCHES[type]} OFFSET 0)`,
    // Every sift meets a chain again, but a seller's one row is at its nearest branch.
    type === 'businesses' &&
      source === 'sift' &&
      `NOT EXISTS (SELECT FROM ${branchesWithin('seller.id', 'ask.nearestM - 1')} OFFSET 0)`,
  ];

  return `
    WITH ${SOURCES[source](shape)},
    placed AS (
      SELECT seller.*, nearby.* FROM seller, LATERAL (
        SELECT array_agg(slot) AS slots, array_agg(metres) AS metres FROM (
          SELECT slot, ${METRES} AS metres FROM ${branchesWithin('seller.id', 'horizon_m')}
          ORDER BY metres, slot
        ) AS branch
        HAVING count(*) > 0
      ) AS nearby
      WHERE ${worthPlacing.filter(Boolean).join(' AND ') || 'true'}
    )
    SELECT (TABLE horizon), (extract(epoch FROM ask.clock) * 1e6)::bigint AS clock,
      ask.clock < boosts_kept_since() AS is_too_old,
      ${kinds.map((kind) => nearestOfKind(kind, rowsOf(kind))).join()}`;
});

// So few listings, wherever they are, take less time to read than to rule out.
const QUICKER_THAN_TAGS = 150;

const BEFORE_ALL = { businessId: '00000000-0000-0000-0000-000000000000', slot: -1, seq: -1 };

const positionOf = ({ kind, fromM, after = BEFORE_ALL }) => ({
  [`${kind}Metres`]: fromM,
  [`${kind}Id`]: after.businessId,
  [`${kind}Slot`]: after.slot,
  [`${kind}Seq`]: after.seq,
});

/**
 * One trip to the database: each stream's next `wanted` rows, among the next `batch` candidates
 * from a source. A stream that gets fewer has no more up to the `horizonM` that comes back.
 */
export async function runRound(db, search, streams, { source, ...round }) {
  const { type, isNarrowed, assume, category = 'all' } = search;
  const [{ kind, fromM }] = streams;
  const indexQueries = source === 'sift' && search.indexQuery ? [search.indexQuery] : [];
  const needsTags = source === 'sift' && search.uses > QUICKER_THAN_TAGS;
  const tagQueries = needsTags ? tagQueriesFor(search, round.toM) : [];
  const run = statementFor({
    source,
    type,
    isNarrowed,
    wordCount: indexQueries.length,
    tagCount: tagQueries.length,
    assumes: Boolean(assume),
    foldsBoosts: search.only === 'boosted',
    kinds: streams.map((stream) => stream.kind),
  });
  const inputs = {
    fromM,
    nearestM: Math.min(...streams.map((stream) => stream.fromM)),
    shelf: kind === 'boosted' ? `+${category}` : category,
    indexQueries,
    tagQueries,
    assumedId: assume?.productId,
    assumedBoosted: assume?.boosted,
  };
  const [{ horizonM, clock, isTooOld, ...rows }] = await run(
    db,
    Object.assign(inputs, search, round, ...streams.map(positionOf)),
  );
  if (isTooOld) throw refusal('bad_cursor');
  return { horizonM, clock, rows };
}
