import { CATEGORIES } from '@askaround/common/categories';
import { SEARCH_DEFAULTS } from '@askaround/common/searchConstants';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

export const NO_FILTERS = {
  category: undefined,
  minPrice: undefined,
  maxPrice: undefined,
  verified: undefined,
};

// From a link, every param arrives as text.
const toNumber = (value) => (/^\d+$/.test(value) ? Number(value) : undefined);

/** The search lives in the route's params, so it survives coming back, a reload and a shared link. */
export function useResultParams() {
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const { q, category, type, radiusKm, minPrice, maxPrice, verified, businessId, view } =
    params ?? {};
  const search = useMemo(
    () => ({
      q: q || undefined,
      category: CATEGORIES.find((known) => known === category),
      type: type === 'businesses' ? type : 'items',
      radiusKm: toNumber(radiusKm) ?? SEARCH_DEFAULTS.radiusKm,
      minPrice: toNumber(minPrice),
      maxPrice: toNumber(maxPrice),
      verified: String(verified) === 'true' || undefined,
      businessId,
    }),
    [q, category, type, radiusKm, minPrice, maxPrice, verified, businessId],
  );
  return { search, view: view === 'map' ? view : 'list', isBlank: !params, change: setParams };
}
