import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { categoryNames } from '../../utils/categories';
import { joinFacts, getBranchLabel, getRowRoute } from '../../utils/results';
import { OpenStatusText } from '../branch/OpenStatus';
import { Card } from '../Card';
import { Avatar } from '../Pictures';
import { BoostedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { BoostExplainer, SellerName } from './RowParts';
import { useRowText } from './useRowText';

/** One business of a search, from its nearest branch. */
export function SellerRow({ row, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distance, openStatus, accessibilityLabel } = useRowText(row);
  const { name, logoUrl, categories } = row.business;
  return (
    <Card style={[styles.card, style]}>
      <Tap
        label={accessibilityLabel}
        onPress={() => navigation.navigate(...getRowRoute(row))}
        style={styles.main}
      >
        <Avatar name={name} url={logoUrl} />
        <View style={styles.details}>
          <View style={styles.nameLine}>
            <SellerName business={row.business} variant="strong" />
            <Text variant="label" style={styles.distance}>
              {distance}
            </Text>
          </View>
          <Text variant="small" tone="muted" lines={3}>
            {joinFacts(getBranchLabel(row), categoryNames(t, categories))}
          </Text>
          {row.boosted ? (
            <View style={styles.boostedLine}>
              <OpenStatusText status={openStatus} grow />
              <BoostedTag />
            </View>
          ) : (
            <OpenStatusText status={openStatus} />
          )}
        </View>
      </Tap>
      {row.boosted && <BoostExplainer name={name} style={styles.explainer} />}
    </Card>
  );
}

const line = { flexDirection: 'row', columnGap: space.sm };

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  details: { flex: 1 },
  nameLine: { ...line, justifyContent: 'space-between', marginBottom: space.xs },
  distance: { flexShrink: 0 },
  boostedLine: { ...line, justifyContent: 'flex-end', alignItems: 'center' },
  explainer: { bottom: 0 },
});
