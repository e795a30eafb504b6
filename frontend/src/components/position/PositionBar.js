import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { usePositionLabel } from '../../hooks/usePositionLabel';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { PositionSheet } from './PositionSheet';

/** The header's line that says what distances are measured from, and changes it. */
export function PositionBar() {
  const { t } = useTranslation();
  const name = usePositionLabel();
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
