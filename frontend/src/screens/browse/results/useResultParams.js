import { CATEGORIES } from '@askaround/common/categories';
import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

export const RESULT_TYPES = ['all', 'items', 'businesses'];

export const NO_FILTERS = {
  category: undefined,
  minPrice: undefined,
  maxPrice: undefined,
  verified: undefined,
  openNow: undefined,
};

export const hasFilters = (search) =>
  Object.keys(NO_FILTERS).some((name) => search[name] !== undefined);

// From a link, every param arrives as a string.
const toNumber = (value) => (/^\d+$/.test(value) ? Number(value) : undefined);
const toFlag = (value) => String(value) === 'true' || undefined;

export const parseSearch = (params = {}) => ({
  q: params.q || undefined,
  category: CATEGORIES.find((category) => category === params.category),
  type: RESULT_TYPES.find((type) => type === params.type) ?? 'all',
  radiusKm: toNumber(params.radiusKm) ?? SEARCH_DEFAULTS.radiusKm,
  minPrice: toNumber(params.minPrice),
  maxPrice: toNumber(params.maxPrice),
  verified: toFlag(params.verified),
  openNow: toFlag(params.openNow),
  businessId: params.businessId,
});

/** The search lives in the route's params, so it survives coming back, a reload and a shared link. */
export function useResultParams() {
  const { params } = useRoute();
  return {
    search: useMemo(() => parseSearch(params), [params]),
    view: params?.view === 'map' ? 'map' : 'list',
    // The photo that a photo search started from.
    photoUrl: params?.photoUrl,
    isBlank: !params,
    // Stays the same when a preloaded screen opens, so that memoized controls don't re-render.
    setParams: useLatestCallback(useNavigation().setParams),
  };
}
