import { getRadiusReaching } from '@askaround/common/requestRadius';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

// What a buyer can do when matches run out. Each component takes `{search, photoUrl, wider,
// onWiden}`, where `wider` is the nearest match beyond the search's radius, if there is one.

function useFallbackActions({ search, photoUrl, wider, onWiden }) {
  const { t } = useTranslation();
  const { distance } = useFormat();
  const navigation = useNavigation();
  const radius = distance(search.radiusKm * 1000);
  const request = {
    text: search.q,
    category: search.category,
    photoUrl,
    radiusKm: wider ? getRadiusReaching(wider.distanceM) : undefined,
  };
  return {
    radius,
    widerText: wider && t('browse.nearestBeyond', { radius, distance: distance(wider.distanceM) }),
    widenAction: wider && {
      label: t('browse.widen', { radius: distance(wider.radiusKm * 1000) }),
      onPress: () => onWiden(wider.radiusKm),
    },
    requestAction: {
      label: t('browse.postRequest'),
      icon: 'megaphone-outline',
      onPress: () => navigation.navigate('NewRequest', request),
    },
  };
}

/** Replaces a list with no rows. Its children are further actions. */
export function NoResults({ children, ...props }) {
  const { t } = useTranslation();
  const { widerText, widenAction, requestAction } = useFallbackActions(props);
  return (
    <EmptyState icon="search" title={t('browse.empty')} text={widerText ?? t('browse.emptyText')}>
      <Button {...requestAction} />
      {widenAction && <Button kind="secondary" {...widenAction} />}
      {children}
    </EmptyState>
  );
}

/** Heads a list that has only related rows. */
export function NoExactMatch(props) {
  const { t } = useTranslation();
  const { radius, widerText, widenAction, requestAction } = useFallbackActions(props);
  return (
    <Card gap="md">
      <Stack gap="xs" role="status">
        <Text variant="heading">{t('browse.noExactMatch', { radius })}</Text>
        <Text variant="small" tone="muted">
          {widerText ?? t('browse.onlyRelated')}
        </Text>
      </Stack>
      {widenAction && <Button {...widenAction} />}
      <Button kind="secondary" {...requestAction} />
    </Card>
  );
}

/** Follows the last match. */
export function EndOfMatches(props) {
  const { t } = useTranslation();
  const { radius, widerText, widenAction, requestAction } = useFallbackActions(props);
  return (
    <Stack gap="sm">
      <Text variant="small" tone="muted" center>
        {widerText ?? t(props.search.q ? 'browse.endOfMatches' : 'browse.end', { radius })}
      </Text>
      {widenAction && <Button kind="secondary" {...widenAction} />}
      <TextButton {...requestAction} />
    </Stack>
  );
}
