import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../hooks/useTheme';
import { dotted } from '../../utils/results';

/** Leads to Boost, or says why buyers can't see the product, since then it can't be boosted. */
function Foot({ product, isBoosted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  if (product.hiddenBecause) {
    return (
      <View style={styles.foot}>
        <Icon name="eye-off-outline" size={16} tone="muted" />
        <Text variant="small" tone="muted">
          {t(`business.hidden.${product.hiddenBecause}`)}
        </Text>
      </View>
    );
  }
  const action = t(isBoosted ? 'business.products.extendBoost' : 'business.products.boost');
  return (
    <Tap
      label={`${action}, ${product.title}`}
      onPress={() => navigation.navigate('Boost', { productId: product.id })}
      style={styles.foot}
    >
      <Icon name="flash" size={16} tone="boostText" />
      <Text variant="label" tone="boostText" grow>
        {action}
      </Text>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Tap>
  );
}

export function ProductRow({ product, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const { id: productId, businessId, branchCount, stock, boostedUntil } = product;
  const isBoosted = product.boosted && Date.parse(boostedUntil) > now;
  const facts = [
    t('business.branchCount', { count: branchCount }),
    stock !== null && t('business.products.inStock', { count: stock }),
  ];
  return (
    <Card gap="none" style={styles.card}>
      <Tap
        onPress={() => navigation.navigate('ProductForm', { businessId, productId })}
        style={styles.main}
      >
        <CategoryTile category={product.category} url={product.photos[0]} size={68} />
        <Stack gap="none" grow style={styles.words}>
          <Text variant="strong" lines={2}>
            {product.title}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(...facts)}
          </Text>
          <Row spread wrap gap="xs">
            <Text variant="price" tone="accent">
              {format.money(product.price, product.currency)}
            </Text>
            {isBoosted && <Tag icon="flash" tint="orange" label={format.left(boostedUntil)} />}
          </Row>
        </Stack>
      </Tap>
      <Foot product={product} isBoosted={isBoosted} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: 0 },
  main: { flexDirection: 'row', gap: space.md, padding: 10, paddingRight: space.md },
  words: { justifyContent: 'space-between', gap: 2 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
