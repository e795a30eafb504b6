import { BAND_M } from '@askaround/common/distance';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { space, TOUCH_SIZE } from '../../constants/theme';

const BAND_KM = BAND_M / 1000;

function ListHeading({ icon, title, children }) {
  return (
    <Row wrap spread style={styles.heading}>
      <Row style={styles.title}>
        <Icon name={icon} size={16} tone="accent" />
        <Text variant="price" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

export const BandHeading = memo(function BandHeading({ band, children }) {
  const { t } = useTranslation();
  const range = { from: band * BAND_KM, to: (band + 1) * BAND_KM };
  const title = t(band === 0 ? 'browse.firstBand' : 'browse.band', range);
  return (
    <ListHeading icon="radio-button-on" title={title}>
      {children}
    </ListHeading>
  );
});

export function RelatedHeading() {
  const { t } = useTranslation();
  return <ListHeading icon="shapes" title={t('browse.related')} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.sm, paddingHorizontal: 2, rowGap: 0 },
  title: { minHeight: TOUCH_SIZE, gap: 6 },
});
