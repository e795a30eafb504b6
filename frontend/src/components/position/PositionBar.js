import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { usePosition } from '../../hooks/usePosition';
import { useNearestTown } from '../../hooks/useTowns';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { PositionSheet } from './PositionSheet';

const NAME_TOWN_WITHIN_M = 30_000;

function useOriginName() {
  const { t } = useTranslation();
  const { origin, approximate, status } = usePosition();
  const town = useSelector(({ position }) => position.town);
  const isOld = useSelector(({ position }) => Boolean(position.problem || position.newerFix));
  const nearest = useNearestTown(origin);

  if (!origin) return t(`places.from.${status}`);
  if (town) return t('places.from.town', { town });
  const kind = (isOld && 'last') || (approximate && 'approximate') || 'you';
  const name = t(`places.from.${kind}`);
  return nearest?.distanceM <= NAME_TOWN_WITHIN_M ? `${name}, ${nearest.name}` : name;
}

/** The header's line that says what distances are measured from, and changes it. */
export function PositionBar() {
  const { t } = useTranslation();
  const name = useOriginName();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tap label={t('places.change', { name })} onPress={() => setOpen(true)} style={styles.bar}>
        <Icon name="location" size={15} tone="onBrand" />
        <Text tone="onBrand" lines={2} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} tone="onBrand" />
      </Tap>
      {isOpen && <PositionSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs + 2,
    minHeight: TOUCH_SIZE,
  },
  name: { lineHeight: 17 },
});
