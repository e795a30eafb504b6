import { metresBetween } from '@askaround/common/distance';
import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { getSearchKey, searchCacheSlice } from './offlineCacheSlices';
import { MOVED_M } from './positionSlice';

/** Home's search. */
export const NEARBY_SELLERS = { type: 'businesses', radiusKm: SEARCH_DEFAULTS.radiusKm, limit: 8 };

const CACHE_KEY = getSearchKey(NEARBY_SELLERS);

/** `saved`, if it was measured from within `maxMetres` of `origin`. */
export const keepIfNear = (saved, origin, maxMetres) =>
  saved?.origin && origin && metresBetween(saved.origin, origin) <= maxMetres ? saved : undefined;

/** The sellers last saved for the spot at `origin`, which Home shows until its first reply. */
export const selectPlaceholderSellers = (state, origin) =>
  keepIfNear(searchCacheSlice.selectors.selectData(state, CACHE_KEY), origin, MOVED_M);
