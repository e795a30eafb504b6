import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { categoryNames } from '../../utils/categories';
import { destinationOf, dotted, placeOf } from '../../utils/results';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Avatar } from '../Pictures';
import { BoostedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { BoostExplainer, Distance, SellerName, useRowWording } from './RowParts';

/** One business of a search, from its nearest branch. */
export function SellerRow({ row, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sentence } = useRowWording(row);
  const { name, logoUrl, categories } = row.business;
  const trades = categoryNames(t, categories);
  return (
    <Card style={[styles.card, style]}>
      <Tap
        label={sentence}
        onPress={() => navigation.navigate(...destinationOf(row))}
        style={styles.main}
      >
        <Avatar name={name} url={logoUrl} />
        <Stack gap="xs" grow>
          <Row spread style={styles.top}>
            <SellerName business={row.business} variant="strong" />
            <Distance metres={row.distanceM} />
          </Row>
          <Row spread style={styles.bottom}>
            <Text variant="small" tone="muted" lines={3}>
              {dotted(placeOf(row), trades)}
            </Text>
            {row.boosted && <BoostedTag />}
          </Row>
        </Stack>
      </Tap>
      {row.boosted && <BoostExplainer name={name} style={styles.explainer} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  top: { alignItems: 'flex-start' },
  bottom: { alignItems: 'flex-end' },
  explainer: { bottom: 0 },
});
