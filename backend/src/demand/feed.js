import { z } from 'zod';
import { requireOwner } from '../catalogue/owners.js';
import { prepared } from '../core/database.js';
import { readCursor, toPage } from '../core/paging.js';
import { selectBusinessColumns, selectScore, toBusinessRequestView } from './businessView.js';
import { canDealSql, joinNearestBranch } from './reach.js';
import { IS_OPEN, IS_RAISED } from './states.js';

// Parameters: $1 the business, $2 its owner, $3 its categories, $4 and $5 the score and seq that
// the page starts below, $6 how many rows, $7 to $10 the box around its branches.
const MIGHT_REACH = `${IS_OPEN} AND category = ANY ($3)
  AND north >= $7 AND south <= $8 AND east >= $9 AND west <= $10`;

// All null for a business that staff have hidden, so that no request reaches it.
const BOUNDING_BOX = prepared(`
  SELECT ARRAY[min(lat), max(lat), min(lng), max(lng)] AS box FROM branches
  WHERE business_id = $1 AND NOT (SELECT hidden_by_staff FROM businesses WHERE id = $1)`);

// Candidates are put in order first, so that measuring stops as soon as the page is full.
const preparePart = (candidates, order) =>
  prepared(`
    SELECT ${selectBusinessColumns('$1')}, request_seq
    FROM (${candidates} ORDER BY ${order} OFFSET 0) requests, ${joinNearestBranch('$1')}
    WHERE distance_m IS NOT NULL AND ${canDealSql('$2', 'buyer_id')}
    ORDER BY ${order} LIMIT $6`);

const RAISED = preparePart(
  `SELECT *, seq AS request_seq
   FROM requests, coalesce(${selectScore('$1')}, 0) AS rank
   WHERE ${MIGHT_REACH} AND ${IS_RAISED} AND (rank, seq) < ($4, $5)`,
  'rank DESC, request_seq DESC',
);

const MATCHES = preparePart(
  `SELECT requests.*, score AS rank, request_seq
   FROM request_matches JOIN requests ON requests.id = request_id
   WHERE business_id = $1 AND ${MIGHT_REACH} AND NOT ${IS_RAISED}
     AND (score, request_seq) < ($4, $5)`,
  'rank DESC, request_seq DESC',
);

// These have no score, but PostgreSQL needs every parameter to appear.
const UNMATCHED = preparePart(
  `SELECT *, $4::float8 AS rank, seq AS request_seq FROM requests
   WHERE ${MIGHT_REACH} AND NOT ${IS_RAISED} AND seq < $5
     AND ${selectScore('$1')} IS NULL`,
  'request_seq DESC',
);

const PARTS = [RAISED, MATCHES, UNMATCHED];
const FIRST_KEY = [1, Number.MAX_SAFE_INTEGER];
const cursorSchema = z.tuple([z.int().min(0), z.number(), z.int()]);

async function readFeedRows(db, { id, ownerId, categories }, { limit, cursor }) {
  const [firstPart, ...cursorKey] = readCursor(cursor, cursorSchema) ?? [0, ...FIRST_KEY];
  const { box } = await db.row(BOUNDING_BOX, [id]);
  const rows = [];
  for (let index = firstPart; index < PARTS.length && rows.length <= limit; index += 1) {
    const startKey = index === firstPart ? cursorKey : FIRST_KEY;
    const values = [id, ownerId, categories, ...startKey, limit + 1, ...box];
    for (const row of await db.rows(PARTS[index], values)) {
      // A raise that expires between two statements puts its request in both results.
      if (!rows.some((earlier) => earlier.id === row.id)) rows.push({ index, ...row });
    }
  }
  return rows;
}

/** Open requests that reach a business: raised, then matches by score, then the rest by newest. */
export async function readFeed(ctx, { businessId, limit, cursor }) {
  const business = await requireOwner(ctx, businessId);
  const rows = await ctx.db.transaction(async (db) => {
    // One snapshot: a request that is matched or raised between two statements would be in neither.
    await db.rows('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    return readFeedRows(db, business, { limit, cursor });
  });
  return toPage(
    rows,
    limit,
    ({ index, score, requestSeq }) => [index, score, requestSeq],
    ({ index, requestSeq, ...row }) => toBusinessRequestView(row),
  );
}
