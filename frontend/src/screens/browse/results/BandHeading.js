import { BAND_M } from '@askaround/common/distance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { space, TOUCH_SIZE } from '../../../constants/theme';

const BAND_KM = BAND_M / 1000;

export function BandHeading({ band, children }) {
  const { t } = useTranslation();
  const span = { from: band * BAND_KM, to: (band + 1) * BAND_KM };
  return (
    <Row wrap spread style={styles.heading}>
      <Row style={styles.name}>
        <Icon name="radio-button-on" size={16} tone="accent" />
        <Text variant="price" role="heading" aria-level={2}>
          {t(band === 0 ? 'browse.firstBand' : 'browse.band', span)}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.sm, paddingHorizontal: 2, rowGap: 0 },
  name: { minHeight: TOUCH_SIZE, gap: 6 },
});
