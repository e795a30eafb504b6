import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useBusinessNearQuery } from '../../../services/searchApi';
import { FilterSheet } from './FilterSheet';

const RADII_KM = [1, 2, 5, 10, 25, 50, 100];

function Strip({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

/** Each filter in force, as `[param, label]`. */
function useActiveFilters({ businessId, category, minPrice, maxPrice, verified }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currentData: seller } = useBusinessNearQuery(businessId ? { businessId } : skipToken);
  return Object.entries({
    businessId: businessId && (seller?.name ?? t('browse.filters.oneSeller')),
    category: category && t(`common.categories.${category}`),
    minPrice: minPrice !== undefined && t('browse.filters.from', { price: money(minPrice) }),
    maxPrice: maxPrice !== undefined && t('browse.filters.upTo', { price: money(maxPrice) }),
    verified: verified && t('common.verified'),
  }).filter(([, label]) => label);
}

/** A `compact` bar leaves the map its room, and only marks that filters are in force. */
export function FilterBar({ search, compact, onChange }) {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const [sheet, setSheet] = useState(null);
  const isNarrow = useIsNarrow();
  const active = useActiveFilters(search);
  const radius = distance(search.radiusKm * 1000);
  const close = () => setSheet(null);

  function apply(changed) {
    close();
    onChange(changed);
  }

  return (
    <View style={styles.bar}>
      <Strip>
        <ChipGroup
          label={t('browse.kind')}
          options={[
            { value: 'items', label: t('browse.items') },
            { value: 'businesses', label: t('browse.sellers') },
          ]}
          value={search.type}
          onChange={(type) => onChange({ type })}
          wrap={false}
          style={styles.kinds}
        />
        <Chip
          label={radius}
          aria-label={t('browse.filters.radiusNow', { radius })}
          iconAfter={!isNarrow && 'chevron-down'}
          onPress={() => setSheet('radius')}
        />
        <Chip
          label={isNarrow ? undefined : t('browse.filters.title')}
          aria-label={t('browse.filters.title')}
          icon="options-outline"
          selected={compact && active.length > 0}
          onPress={() => setSheet('filters')}
        />
      </Strip>
      {active.length > 0 && !compact && (
        <Strip>
          {active.map(([param, filter]) => (
            <Chip
              key={param}
              label={filter}
              aria-label={t('browse.filters.remove', { filter })}
              iconAfter="close"
              onPress={() => onChange({ [param]: undefined })}
            />
          ))}
        </Strip>
      )}
      {sheet === 'radius' && (
        <Sheet title={t('browse.filters.radius')} onClose={close}>
          <ChipGroup
            label={t('browse.filters.radius')}
            options={RADII_KM.map((value) => ({ value, label: distance(value * 1000) }))}
            value={search.radiusKm}
            onChange={(radiusKm) => apply({ radiusKm })}
          />
        </Sheet>
      )}
      {sheet === 'filters' && <FilterSheet search={search} onApply={apply} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.sm },
  strip: { flexGrow: 1, gap: 6, paddingHorizontal: space.lg },
  kinds: { flexGrow: 1 },
});
