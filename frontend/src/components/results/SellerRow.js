import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { categoryNames } from '../../utils/categories';
import { joinFacts, getBranchLabel, getRowRoute } from '../../utils/results';
import { OpenStatusText } from '../branch/OpenStatus';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Avatar } from '../Pictures';
import { BoostedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { BoostExplainer, DistanceLabel, SellerName } from './RowParts';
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
        <Stack gap="xs" grow>
          <Row spread style={styles.top}>
            <SellerName business={row.business} variant="strong" />
            <DistanceLabel text={distance} />
          </Row>
          <Row spread style={styles.bottom}>
            <Stack gap="none" grow>
              <Text variant="small" tone="muted" lines={3}>
                {joinFacts(getBranchLabel(row), categoryNames(t, categories))}
              </Text>
              <OpenStatusText status={openStatus} />
            </Stack>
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
