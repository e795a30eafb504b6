import { BAND_M } from '@askaround/common/distance';
import { COUNT_CAP } from '@askaround/common/schemas/search';
import { branchesWithin, IS_BOOSTED, IS_SOLD_IN_RANGE, ITEM_PASSES } from './conditions.js';

const countRowsAfter = (offset, rows) => `(
  SELECT count(*) FROM (SELECT FROM ${rows} OFFSET ${offset} LIMIT ${COUNT_CAP}) AS counted)`;

const SELLING_BRANCHES = `${branchesWithin('result.business_id', 'params.radiusM')}
  AND is_sold_at(result.sold_at, branches.slot)`;

const OTHER_BRANCH_COUNT = `CASE WHEN is_all_in_range THEN least(branch_count - 1, ${COUNT_CAP})
  ELSE ${countRowsAfter(1, SELLING_BRANCHES)} END`;

const UNBOOSTED_ITEMS_IN_RANGE = `listings
  WHERE listings.business_id = result.business_id AND ${ITEM_PASSES} AND NOT ${IS_BOOSTED}
    AND (is_sold_at(listings.sold_at, result.slot) OR ${IS_SOLD_IN_RANGE})`;

const FOLDED_ITEM_COUNT = `CASE WHEN is_last_before_fold
  THEN ${countRowsAfter('params.skipPerSeller + params.perSeller', UNBOOSTED_ITEMS_IN_RANGE)}
  ELSE 0 END`;

const BRANCH_JSON = `(
  SELECT result_json FROM branches
  WHERE business_id = result.business_id AND slot = result.slot)`;

/** The API's JSON text for a row of `selectFirstRows` that has the alias `result`. */
export const buildResultJson = (type) => `concat('{', result_json,
  ',"boosted":', result.boosted::text,
  ',"distanceM":', result.metres,
  ',"band":', result.metres / ${BAND_M},
  ',"otherBranches":', ${OTHER_BRANCH_COUNT},
  ${type === 'items' ? `',"moreFromSeller":', ${FOLDED_ITEM_COUNT},` : ''}
  ',"branch":', ${BRANCH_JSON}, '}')`;
