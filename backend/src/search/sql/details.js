import { BAND_M } from '@askaround/common/distance';
import { branchesWithin, IS_BOOSTED, IS_SOLD_IN_RANGE, ITEM_PASSES } from './conditions.js';

const COUNT_CAP = 100;

const countBeyond = (first, rows) => `(
  SELECT count(*) FROM (SELECT FROM ${rows} OFFSET ${first} LIMIT ${COUNT_CAP}) AS counted)`;

const IN_RANGE = branchesWithin('shown.business_id', 'ask.radiusM');
const SELLING = `${IN_RANGE} AND is_sold_at(item.sold_at, branches.slot)`;

const FOLDED = `listings
  WHERE listings.business_id = shown.business_id AND ${ITEM_PASSES} AND NOT ${IS_BOOSTED}
    AND (is_sold_at(listings.sold_at, shown.slot) OR ${IS_SOLD_IN_RANGE})`;

const COMMON_FIELDS = `
  'id', shown.id, 'boosted', shown.boosted,
  'distanceM', shown.metres, 'band', shown.metres / ${BAND_M},
  'branch', (
    SELECT json_build_object(
      'id', id, 'name', name, 'address', address, 'hours', hours, 'lat', lat, 'lng', lng)
    FROM branches WHERE business_id = shown.business_id AND slot = shown.slot)`;

/** For each type of search, a bare row named `shown` as the JSON that the API gives for it. */
export const DETAILS = {
  items: `(
    SELECT json_build_object(${COMMON_FIELDS},
      'title', title, 'price', price, 'currency', currency, 'category', category, 'photo', photo,
      'business', json_build_object('id', business_id, 'name', seller_name, 'verified', verified),
      'otherBranches', ${countBeyond(1, SELLING)},
      'moreFromSeller', CASE WHEN shown.ends_fold
        THEN ${countBeyond('ask.skipPerSeller + ask.perSeller', FOLDED)} ELSE 0 END)
    FROM listings AS item WHERE business_id = shown.business_id AND seq = shown.seq)`,
  businesses: `(
    SELECT json_build_object(${COMMON_FIELDS},
      'business', json_build_object('id', id, 'name', name, 'verified', verification = 'verified',
        'logoUrl', logo_url, 'categories', categories),
      'otherBranches', ${countBeyond(1, IN_RANGE)})
    FROM businesses WHERE id = shown.business_id)`,
};
