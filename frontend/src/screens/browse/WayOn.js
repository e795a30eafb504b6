import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** What to do when results run out, or there are none: look farther, filter less, or ask. */
export function WayOn({ isEmpty, search, wider, onWiden, onClearFilters }) {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const navigation = useNavigation();
  const radius = distance(search.radiusKm * 1000);
  const ask = {
    label: t('browse.postRequest'),
    icon: 'megaphone-outline',
    onPress: () => navigation.navigate('NewRequest', { text: search.q, category: search.category }),
  };
  const beyond =
    wider && t('browse.nearestBeyond', { radius, distance: distance(wider.distanceM) });
  const widen = wider && (
    <Button
      kind="secondary"
      label={t('browse.widen', { radius: distance(wider.radiusKm * 1000) })}
      onPress={() => onWiden(wider.radiusKm)}
    />
  );

  if (isEmpty) {
    return (
      <EmptyState icon="search" title={t('browse.empty')} text={beyond ?? t('browse.emptyText')}>
        <Button {...ask} />
        {widen}
        {onClearFilters && (
          <TextButton label={t('browse.filters.clear')} onPress={onClearFilters} />
        )}
      </EmptyState>
    );
  }
  return (
    <Stack gap="sm">
      <Text variant="small" tone="muted" center>
        {beyond ?? t('browse.end', { radius })}
      </Text>
      {widen}
      <TextButton {...ask} />
    </Stack>
  );
}
