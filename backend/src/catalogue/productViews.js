import { readCursor, toSeqPage } from '../core/paging.js';
import { ApiError } from '../core/apiError.js';
import { shownBranch } from './nearest.js';
import { branchesSelling, branchIdsOf } from './branchAvailability.js';
import { holdsWords } from './sql.js';
import { HIDDEN_BECAUSE } from './visibility.js';

const UNENDED_BOOSTS = 'FROM boosts WHERE product_id = products.id AND ends_at > now()';

// Each boost starts as the one before it ends, so the last end is the end of them all.
const PRODUCT = `
  products.id, products.business_id, products.category, products.title, products.description,
  products.price, products.currency, products.photos, products.stock, products.active,
  (SELECT max(ends_at) ${UNENDED_BOOSTS}) AS boosted_until,
  ${HIDDEN_BECAUSE} AS hidden_because`;

const WITH_BUSINESS = 'FROM products JOIN businesses ON businesses.id = products.business_id';

function present(product) {
  const hiddenBecause = product.hiddenBecause ?? (product.branchCount === 0 ? 'no_branch' : null);
  const boosted = product.boostedUntil !== null;
  return { ...product, hiddenBecause, available: hiddenBecause === null, boosted };
}

/** A product as the caller may see it. `from` may hold `lat`, `lng` and `branchId`. */
export async function readProduct({ db, user }, productId, from = {}) {
  const row = await db.row(
    `SELECT ${PRODUCT}, ${branchesSelling('businesses.id')} AS branch_count,
            businesses.owner_id = $2 AS is_own,
            json_build_object(
              'id', businesses.id, 'name', businesses.name, 'logoUrl', businesses.logo_url,
              'verified', businesses.verification = 'verified'
            ) AS business
     ${WITH_BUSINESS} WHERE products.id = $1`,
    [productId, user.id],
  );
  if (!row) throw new ApiError('not_found');
  const { hiddenBecause, ...product } = present(row);
  const place = await shownBranch(db, { ...from, businessId: product.businessId, productId });
  // A chain's ids run to 200 kB, so buyers page through its branches instead.
  const own = product.isOwn && { hiddenBecause, branchIds: await branchIdsOf(db, productId) };
  return { ...product, ...place, ...own };
}

/** A page of everything that a business lists, hidden or not, newest first. */
export async function listProducts(db, businessId, { q, show, limit, cursor }) {
  const rows = await db.rows(
    `SELECT ${PRODUCT}, products.seq, ${branchesSelling('$1')} AS branch_count
     ${WITH_BUSINESS}
     WHERE products.business_id = $1 AND ($2::bigint IS NULL OR products.seq < $2)
       AND ${holdsWords('products.title', '$3')}
       AND ($5 = 'all' OR EXISTS (SELECT 1 ${UNENDED_BOOSTS}))
     ORDER BY products.seq DESC LIMIT $4`,
    [businessId, readCursor(cursor), q, limit + 1, show],
  );
  return toSeqPage(rows, limit, present);
}
