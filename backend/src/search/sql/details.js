import { BAND_M } from '@askaround/common/distance';
import { COUNT_CAP } from '@askaround/common/schemas/search';
import {
  branchesWithin,
  IS_ALL_IN_RANGE,
  IS_BOOSTED,
  IS_SOLD_IN_RANGE,
  ITEM_PASSES,
} from './conditions.js';

const countBeyond = (first, rows) => `(
  SELECT count(*) FROM (SELECT FROM ${rows} OFFSET ${first} LIMIT ${COUNT_CAP}) AS counted)`;

const SELLING = `${branchesWithin('shown.business_id', 'ask.radiusM')}
  AND is_sold_at(listings.sold_at, branches.slot)`;

const OTHER_BRANCHES = `CASE WHEN ${IS_ALL_IN_RANGE} THEN least(branch_count - 1, ${COUNT_CAP})
  ELSE ${countBeyond(1, SELLING)} END`;

const FOLDED = `listings
  WHERE listings.business_id = shown.business_id AND ${ITEM_PASSES} AND NOT ${IS_BOOSTED}
    AND (is_sold_at(listings.sold_at, shown.slot) OR ${IS_SOLD_IN_RANGE})`;

const MORE_FROM_SELLER = `CASE WHEN shown.ends_fold
  THEN ${countBeyond('ask.skipPerSeller + ask.perSeller', FOLDED)} ELSE 0 END`;

const IS_SHOWN = {
  items: 'ctid = shown.listing',
  businesses: 'business_id = shown.business_id AND seq = 0',
};

const BRANCH =
  'SELECT card FROM branches WHERE business_id = shown.business_id AND slot = shown.slot';

/** A bare row named `shown` as the JSON text that the API gives for it, or null if it has gone. */
export const detailsOf = (type) => `(
  SELECT concat('{', card, ',"boosted":', shown.boosted::text, ',"distanceM":', shown.metres,
    ',"band":', shown.metres / ${BAND_M}, ',"otherBranches":', ${OTHER_BRANCHES},
    ${type === 'items' ? `',"moreFromSeller":', ${MORE_FROM_SELLER},` : ''} ',"branch":')
  FROM listings WHERE ${IS_SHOWN[type]}
) || (${BRANCH}) || '}'`;
