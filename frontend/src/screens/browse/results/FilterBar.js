import isEqual from 'lodash/isEqual';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterSheet } from './FilterSheet';
import { RESULT_TYPES } from './useResultParams';

const RADII_KM = [1, 2, 5, 10, 25, 50, 100];

// The controls are memoized, since the bar re-renders at each pause in typing.

const TypeChips = memo(function TypeChips({ type, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('browse.kind')}
      options={RESULT_TYPES.map((value) => ({ value, label: t(`browse.types.${value}`) }))}
      value={type}
      onChange={(value) => onChange({ type: value })}
      style={styles.types}
    />
  );
});

const OpenNowChip = memo(function OpenNowChip({ isSelected, onChange }) {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t('browse.filters.openNow')}
      selected={isSelected}
      onPress={() => onChange({ openNow: isSelected ? undefined : true })}
    />
  );
});

const RadiusChip = memo(function RadiusChip({ radiusKm, onChange }) {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const radius = distance(radiusKm * 1000);

  function applyRadius(value) {
    setOpen(false);
    onChange({ radiusKm: value });
  }

  return (
    <>
      <Chip
        label={radius}
        aria-label={t('browse.filters.radiusNow', { radius })}
        iconAfter="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('browse.filters.radius')} onClose={() => setOpen(false)}>
          <ChipGroup
            label={t('browse.filters.radius')}
            options={RADII_KM.map((value) => ({ value, label: distance(value * 1000) }))}
            value={radiusKm}
            onChange={applyRadius}
          />
        </Sheet>
      )}
    </>
  );
});

const FiltersChip = memo(function FiltersChip({ onOpenChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const label = t('browse.filters.title');
  return (
    <Chip
      label={isNarrow ? undefined : label}
      aria-label={label}
      icon="options-outline"
      onPress={() => onOpenChange(true)}
    />
  );
});

function Filters({ search, onChange }) {
  const [isOpen, setOpen] = useState(false);

  function applyFilters(filters) {
    setOpen(false);
    onChange(filters);
  }

  return (
    <>
      <FiltersChip onOpenChange={setOpen} />
      {isOpen && (
        <FilterSheet search={search} onApply={applyFilters} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** `conditions` are the filters that the server parsed from `search.q`. `onChange` takes params. */
export const FilterBar = memo(function FilterBar({ search, conditions, onChange }) {
  const isNarrow = useIsNarrow();
  const hasOpenNowCondition = conditions.some(({ kind }) => kind === 'openNow');
  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      <View style={styles.line}>
        <TypeChips type={search.type} onChange={onChange} />
        <Filters search={search} onChange={onChange} />
      </View>
      <View style={styles.line}>
        <RadiusChip radiusKm={search.radiusKm} onChange={onChange} />
        {(search.openNow || !hasOpenNowCondition) && (
          <OpenNowChip isSelected={Boolean(search.openNow)} onChange={onChange} />
        )}
        <ActiveFilterChips search={search} conditions={conditions} onChange={onChange} />
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  bar: { paddingTop: space.sm, paddingHorizontal: space.lg },
  narrowBar: { paddingHorizontal: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  types: { flexGrow: 1, flexShrink: 1 },
});
