import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { makeStyles } from '../../hooks/useTheme';
import { countText, destinationOf } from '../../utils/results';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { CategoryTile } from '../Pictures';
import { BoostedTag } from '../Tag';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { BoostExplainer, Distance, SellerName, useRowWording } from './RowParts';

/** One item of a search. With `onMore`, a folded seller's last row leads to the rest. */
export function ItemRow({ row, onMore, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const { branchLine, sentence } = useRowWording(row);
  const isNarrow = useIsNarrow();
  return (
    <Card gap="none" style={[styles.card, style]}>
      <Tap
        label={sentence}
        onPress={() => navigation.navigate(...destinationOf(row))}
        style={styles.main}
      >
        <CategoryTile category={row.category} url={row.photo} size={isNarrow ? 56 : 84} />
        <Stack gap="none" grow style={styles.words}>
          <Row spread style={styles.top}>
            <Text variant="strong" lines={3}>
              {row.title}
            </Text>
            {row.boosted && <BoostedTag />}
          </Row>
          <SellerName business={row.business} />
          <Text variant="small" tone="muted" lines={2}>
            {branchLine}
          </Text>
          <Row spread wrap>
            <Text variant="price" tone="accent">
              {format.money(row.price, row.currency)}
            </Text>
            <Distance metres={row.distanceM} />
          </Row>
        </Stack>
      </Tap>
      {row.boosted && <BoostExplainer name={row.title} />}
      {onMore && row.moreFromSeller > 0 && (
        <Tap onPress={() => onMore(row.business)} style={styles.more}>
          <Text variant="label" tone="accent" grow>
            {t('browse.moreFrom', {
              number: countText(row.moreFromSeller),
              seller: row.business.name,
            })}
          </Text>
          <Icon name="chevron-forward" size={16} tone="accent" />
        </Tap>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0 },
  main: { flexDirection: 'row', gap: space.md, padding: 10, paddingRight: space.md },
  words: { justifyContent: 'space-between', gap: 2 },
  top: { alignItems: 'flex-start' },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
