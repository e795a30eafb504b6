// The text path: the candidates are the few businesses that an index of listings names.
import { CATEGORIES } from '@askaround/common/categories';
import sql, { join } from 'sql-template-tag';
import { buildBranchFilter, buildPriceFilter, hasPriceFilter } from './filters.js';
import { buildRangeCondition, buildDistance } from './geometry.js';
import { getBandEnd } from './order.js';
import { joinConditions, runStatement } from './statement.js';

// For words in n listings, this path reads n listings, and the location path a number of branches
// in proportion to `totalBranchCount / n`. Measured, they cost the same at this multiple of
// `sqrt(totalBranchCount)`.
const BREAK_EVEN_FACTOR = 10;

const buildSellerLookup = (tsquery) =>
  sql`SELECT id FROM businesses WHERE terms @@ ${tsquery}::tsquery`;

function buildItemLookup({ title, description, seller }) {
  const titleMatch = title && sql`title_terms @@ ${title}::tsquery`;
  if (description) {
    const conditions = [titleMatch, sql`description_terms @@ ${description}::tsquery`];
    return sql`SELECT business_id FROM products WHERE ${joinConditions(conditions)}`;
  }
  return title
    ? sql`SELECT business_id FROM listings WHERE ${titleMatch}`
    : buildSellerLookup(seller);
}

/** Selects the business of each listing that has the level's words, from the GIN indexes. */
function buildWordListings({ type, level: { item, seller } }) {
  const lookups = [
    item && buildItemLookup(item),
    type !== 'items' && seller && buildSellerLookup(seller.terms),
  ];
  return join(lookups.filter(Boolean), '\n UNION ALL ');
}

/** Selects the business of each listing in the price range, or is null if there are too many. */
async function findPriceListings(db, search, maxCount) {
  const listings = sql`
    SELECT business_id FROM listings
    WHERE category = ANY (${search.category ? [search.category] : CATEGORIES})
      AND ${buildPriceFilter(search)}`;
  const excess = await runStatement(db, sql`${listings} OFFSET ${maxCount} LIMIT 1`);
  return excess.length === 0 ? listings : null;
}

/** The businesses of `listings` that are in range, nearest first: `{businessId, metres, hasBoost}`. */
const selectCandidates = (db, search, listings) =>
  runStatement(
    db,
    sql`
      SELECT business_id, min(${buildDistance(search)}) AS metres, bool_or(has_boost) AS has_boost
      FROM branches
      WHERE business_id = ANY (ARRAY(${listings}))
        AND ${buildRangeCondition(search, search.radiusM)}
        AND ${buildDistance(search)} <= ${search.radiusM} AND ${buildBranchFilter(search)}
      GROUP BY business_id
      ORDER BY metres`,
  );

async function findRareListings(db, search) {
  const { businessId, level, totalBranchCount } = search;
  const { textPathLimit = Math.ceil(BREAK_EVEN_FACTOR * Math.sqrt(totalBranchCount)) } = search;
  if (businessId) return sql`SELECT ${businessId}::uuid`;
  if (level.frequency < textPathLimit) return buildWordListings(search);
  return hasPriceFilter(search) ? findPriceListings(db, search, textPathLimit) : null;
}

/**
 * Returns `findReach(startM, rowCount)` as the location path does, which also gives the
 * `candidates` to read. Returns null if the listings number more than `search.textPathLimit`.
 */
export async function createTextPath(db, search) {
  const listings = await findRareListings(db, search);
  if (!listings) return null;

  const candidates = await selectCandidates(db, search, listings);
  return function findReach(startM, rowCount) {
    const remaining = candidates.filter(({ metres }) => metres >= startM);
    const reachM = remaining[rowCount]?.metres ?? search.radiusM;
    const inReach = candidates.filter(({ metres }) => metres <= getBandEnd(reachM));
    return { reachM, candidates: inReach };
  };
}
