// What an owner is told before removing or closing a branch.
import { LIMITS } from '@askaround/common/limits';
import { readCursor, toSeqPage } from '../core/paging.js';
import { countSellingBranches, countUnavailableBranches } from './branchAvailability.js';
import { IS_VISIBLE, TAKES_ORDERS_FOR_PRODUCT } from './visibility.js';

/** A page of the products that no other branch sells, and how many there are in all. */
export async function listSoldOnlyAt(db, branch, { limit, cursor }) {
  const soldOnlyHere = `
    FROM products
    WHERE business_id = $1 AND ${countSellingBranches('$1')} = 1
      AND is_sold_at(sold_at, (SELECT slot FROM branches WHERE id = $2))`;
  const values = [branch.businessId, branch.id];
  const { count } = await db.row(`SELECT count(*) ${soldOnlyHere}`, values);
  const rows = await db.rows(
    `SELECT id, title, seq ${soldOnlyHere} AND seq > $3 ORDER BY seq LIMIT $4`,
    [...values, readCursor(cursor) ?? 0, limit + 1],
  );
  return { count, ...toSeqPage(rows, limit) };
}

/** `{count, items}`: the boosted products of this branch that no other branch takes orders for. */
export async function listDependentBoosts(db, branch) {
  const rows = await db.rows(
    `SELECT products.id, products.title, max(boosts.ends_at) AS boosted_until,
            count(*) OVER () AS total
     FROM boosts
     JOIN products ON products.id = boosts.product_id
     JOIN businesses ON businesses.id = products.business_id
     JOIN branches ON branches.id = $2
     WHERE products.business_id = $1 AND boosts.ends_at > now() AND ${IS_VISIBLE}
       AND is_available_at(products.sold_at, products.sold_out_at, branches.slot)
       AND ${countSellingBranches('$1')} - ${countUnavailableBranches('$1')}
           = ${TAKES_ORDERS_FOR_PRODUCT}::integer
     GROUP BY products.id
     ORDER BY boosted_until DESC, products.seq LIMIT $3`,
    [branch.businessId, branch.id, LIMITS.pageRows],
  );
  return { count: rows[0]?.total ?? 0, items: rows.map(({ total, ...product }) => product) };
}
