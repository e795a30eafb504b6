import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { makeStyles } from '../../hooks/useTheme';
import { formatCappedCount, getRowRoute } from '../../utils/results';
import { OpenStatusText } from '../branch/OpenStatus';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { CategoryTile } from '../Pictures';
import { BoostedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { BoostExplainer, DistanceLabel, SellerName } from './RowParts';
import { useRowText } from './useRowText';

function MoreFromSeller({ row: { business, moreFromSeller }, onPress }) {
  const { t } = useTranslation();
  return (
    <Tap onPress={() => onPress(business)} style={useStyles().more}>
      <Text variant="label" tone="accent" grow>
        {t('browse.moreFrom', { number: formatCappedCount(moreFromSeller), seller: business.name })}
      </Text>
      <Icon name="chevron-forward" size={16} tone="accent" />
    </Tap>
  );
}

/** One item of a search. With `onMore`, a folded seller's last row links to the rest. */
export function ItemRow({ row, onMore, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { price, distance, openStatus, branchLine, accessibilityLabel } = useRowText(row);
  const isNarrow = useIsNarrow();
  const title = (
    <Text variant="strong" lines={3}>
      {row.title}
    </Text>
  );
  return (
    <Card gap="none" style={[styles.card, style]}>
      <Tap
        label={accessibilityLabel}
        onPress={() => navigation.navigate(...getRowRoute(row))}
        style={styles.main}
      >
        <CategoryTile category={row.category} url={row.photo} size={isNarrow ? 56 : 84} />
        <View style={styles.details}>
          {row.boosted ? (
            <View style={styles.titleLine}>
              {title}
              <BoostedTag />
            </View>
          ) : (
            title
          )}
          <SellerName business={row.business} />
          <Text variant="small" tone="muted" lines={2}>
            {branchLine}
          </Text>
          <OpenStatusText status={openStatus} />
          <View style={styles.priceLine}>
            <Text variant="price" tone="accent">
              {price}
            </Text>
            <DistanceLabel text={distance} />
          </View>
        </View>
      </Tap>
      {row.boosted && <BoostExplainer name={row.title} />}
      {onMore && row.moreFromSeller > 0 && <MoreFromSeller row={row} onPress={onMore} />}
    </Card>
  );
}

const spreadLine = { flexDirection: 'row', justifyContent: 'space-between', columnGap: space.sm };

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0 },
  main: { flexDirection: 'row', gap: space.md, padding: 10, paddingRight: space.md },
  details: { flex: 1, justifyContent: 'space-between', gap: 2 },
  titleLine: { ...spreadLine, alignItems: 'flex-start' },
  priceLine: { ...spreadLine, flexWrap: 'wrap', alignItems: 'center' },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
