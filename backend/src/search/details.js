import { bandOf } from '@askaround/common/distance';
import { branchesWithin, IS_BOOSTED, IS_SOLD_IN_RANGE, ITEM_PASSES } from './sql/conditions.js';
import { statement } from './sql/statement.js';

const COUNT_CAP = 100;

const countBeyond = (shown, rows) => `(
  SELECT count(*)::int FROM (SELECT FROM ${rows} OFFSET ${shown} LIMIT ${COUNT_CAP}) AS counted)`;

const IN_RANGE = branchesWithin('shown.business_id', 'ask.radiusM');

const FOLDED = `listings
  WHERE listings.business_id = shown.business_id AND ${ITEM_PASSES} AND NOT ${IS_BOOSTED}
    AND (is_sold_at(listings.sold_at, shown.slot) OR ${IS_SOLD_IN_RANGE})`;

const detailsOf = (columns, joins = '') =>
  statement(`
    SELECT details.*
    FROM json_to_recordset(ask.shown) AS shown (id uuid, business_id uuid, slot int, ends_fold boolean),
    LATERAL (
      SELECT shown.id, business.name AS business_name, business.verification, branch.id AS branch_id,
        branch.name, branch.address, branch.hours, branch.lat, branch.lng, ${columns}
      FROM businesses AS business
      JOIN branches AS branch ON branch.business_id = business.id AND branch.slot = shown.slot
      ${joins}
      WHERE business.id = shown.business_id OFFSET 0
    ) AS details`);

const DETAILS = {
  items: detailsOf(
    `title, product.price, currency, product.category, photos[1] AS photo,
     ${countBeyond(1, `${IN_RANGE} AND is_sold_at(product.sold_at, branches.slot)`)} AS other_branches,
     CASE WHEN ends_fold THEN ${countBeyond('ask.skipPerSeller + ask.perSeller', FOLDED)} ELSE 0
     END AS more_from_seller`,
    'JOIN products AS product ON product.id = shown.id',
  ),
  businesses: detailsOf(`logo_url, categories, ${countBeyond(1, IN_RANGE)} AS other_branches`),
};

function present({ businessId, metres, boosted }, details) {
  const { businessName, verification, logoUrl, categories, ...more } = details;
  const { branchId, name, address, hours, lat, lng, ...own } = more;
  const verified = verification === 'verified';
  return {
    ...own,
    boosted,
    distanceM: metres,
    band: bandOf(metres),
    business: { id: businessId, name: businessName, verified, logoUrl, categories },
    branch: { id: branchId, name, address, hours, lat, lng },
  };
}

/** Bare rows as the API shows them, by id. One that was deleted this instant is left out. */
export async function readDetails(db, search, rows) {
  if (rows.length === 0) return new Map();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const shown = [...byId.values()].map(({ id, businessId, slot, endsFold }) => ({
    id,
    business_id: businessId,
    slot,
    ends_fold: endsFold,
  }));
  const found = await DETAILS[search.type](db, { ...search, shown: JSON.stringify(shown) });
  return new Map(found.map((details) => [details.id, present(byId.get(details.id), details)]));
}
