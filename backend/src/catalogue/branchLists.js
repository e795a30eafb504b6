import { id, latitude, longitude } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { ApiError } from '../core/apiError.js';
import { readCursor, toPage } from '../core/paging.js';
import { BRANCH_COLUMNS, toBranchView } from './branchView.js';
import { CANDIDATE_BRANCHES } from './nearest.js';
import { containsWords } from './sql.js';
import { IS_PUBLIC_PRODUCT } from './visibility.js';

const SORT_KEY = 'coalesce(distance_m, 0), name, id';

const matchesQuery = (query) => containsWords(`name || ' ' || address`, query);

// The cursor holds the origin, so a buyer who moves between pages sees no repeat and no gap.
const cursorSchema = z.object({
  lat: latitude.optional(),
  lng: longitude.optional(),
  after: z.tuple([z.int32(), z.string().refine((name) => !name.includes('\0')), id]),
});

async function assertReadable({ db, user }, businessId, productId) {
  const readable = await db.row(
    `SELECT 1 FROM businesses
     LEFT JOIN products ON products.id = $2 AND products.business_id = businesses.id
     WHERE businesses.id = $1 AND products.id IS NOT DISTINCT FROM $2
       AND (owner_id = $3
            OR NOT businesses.hidden_by_staff AND ($2 IS NULL OR ${IS_PUBLIC_PRODUCT}))`,
    [businessId, productId, user.id],
  );
  if (!readable) throw new ApiError('not_found');
}

/**
 * A page of branches, nearest first, or by name when there is no position. With `productId`, only
 * those that take orders for it, or with `includeUnavailable` all that sell it.
 */
export async function listBranches(ctx, businessId, query) {
  const { productId, includeUnavailable = !productId, q, limit, cursor } = query;
  await assertReadable(ctx, businessId, productId);

  const { lat, lng, after = [null, null, null] } = readCursor(cursor, cursorSchema) ?? query;
  const rows = await ctx.db.rows(
    `SELECT ${BRANCH_COLUMNS}, distance_m, sold_out
     FROM (
       SELECT id, distance_m, sold_out FROM ${CANDIDATE_BRANCHES}
       WHERE ${matchesQuery('$5')} AND ($6 OR takes_orders)
         AND ($8::integer IS NULL OR (${SORT_KEY}) > ($8, $9, $10))
       ORDER BY ${SORT_KEY} LIMIT $7
     ) AS page JOIN branches USING (id)
     ORDER BY ${SORT_KEY}`,
    [businessId, productId, lat, lng, q, includeUnavailable, limit + 1, ...after],
  );
  return toPage(
    rows,
    limit,
    (last) => ({ lat, lng, after: [last.distanceM ?? 0, last.branchName, last.branchId] }),
    (row) => ({
      ...toBranchView(row),
      businessId,
      distanceM: row.distanceM,
      ...(productId && { soldOut: row.soldOut }),
    }),
  );
}

export async function findBranchIds(db, businessId, q) {
  const rows = await db.rows(
    `SELECT id FROM branches WHERE business_id = $1 AND ${matchesQuery('$2')}`,
    [businessId, q],
  );
  return rows.map((branch) => branch.id);
}
