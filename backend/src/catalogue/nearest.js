import { id, latitude, longitude, text } from '@askaround/common/schemas/fields';
import { z } from 'zod';
import { readCursor, toPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { holdsWords } from './sql.js';

/** SQL for the whole metres from a point to a row of `branches`. */
export const metresToBranch = (lat, lng) =>
  `metres_between(branches.point, point_at(${lat}, ${lng}))`;

export const BRANCH = 'id, business_id, name, lat, lng, address, hours';

// The branches of business $1 that sell product $2, measured from ($3, $4). All but $1 may be null.
const MEASURED = `(
  SELECT ${BRANCH},
         CASE WHEN $3::float8 IS NOT NULL THEN ${metresToBranch('$3', '$4')} END AS distance_m
  FROM branches
  WHERE business_id = $1 AND is_sold_at((SELECT sold_at FROM products WHERE id = $2), slot)
) AS measured`;

const isNamed = (typed) => holdsWords(`name || ' ' || address`, typed);

// The origin rides along, so a buyer who walks on between pages sees no repeat and no gap.
const cursorSchema = z.object({
  lat: latitude.optional(),
  lng: longitude.optional(),
  after: z.tuple([z.int32(), text(0, 1000), id]),
});

/**
 * The branch asked for, or else the nearest, with its `distanceM`. With `productId`, only branches
 * that sell it count. Undefined when there is none.
 */
export const nearestBranch = (db, { businessId, productId, branchId, lat, lng }) =>
  db.row(`SELECT * FROM ${MEASURED} ORDER BY id = $5 DESC, distance_m, name, id LIMIT 1`, [
    businessId,
    productId,
    lat,
    lng,
    branchId,
  ]);

/** `{branch, distanceM}`, as a business or a product shows them. */
export async function shownBranch(db, choice) {
  const found = await nearestBranch(db, choice);
  if (!found) return { branch: null, distanceM: null };
  const { distanceM, ...branch } = found;
  return { branch, distanceM };
}

/** A page of branches, nearest first, or by name when there is no position. */
export async function listBranches(db, businessId, query) {
  const { productId, q, limit, cursor } = query;
  const known = await db.row(
    `SELECT 1 FROM businesses WHERE id = $1
     AND ($2::uuid IS NULL OR EXISTS (SELECT 1 FROM products WHERE id = $2 AND business_id = $1))`,
    [businessId, productId],
  );
  if (!known) throw new ApiError('not_found');

  const { lat, lng, after = [null, null, null] } = readCursor(cursor, cursorSchema) ?? query;
  const order = 'coalesce(distance_m, 0), name, id';
  const rows = await db.rows(
    `SELECT * FROM ${MEASURED}
     WHERE ${isNamed('$5')} AND ($7::integer IS NULL OR (${order}) > ($7, $8, $9))
     ORDER BY ${order} LIMIT $6`,
    [businessId, productId, lat, lng, q, limit + 1, ...after],
  );
  return toPage(rows, limit, (last) => ({
    lat,
    lng,
    after: [last.distanceM ?? 0, last.name, last.id],
  }));
}

export async function findBranchIds(db, businessId, q) {
  const rows = await db.rows(
    `SELECT id FROM branches WHERE business_id = $1 AND ${isNamed('$2')}`,
    [businessId, q],
  );
  return rows.map((branch) => branch.id);
}
