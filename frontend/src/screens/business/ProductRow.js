import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useMinutesLeft } from '../../hooks/useDeadline';
import { useFormat } from '../../hooks/useFormat';
import { joinFacts } from '../../utils/results';
import { CardFooter } from './CardFooter';

function HiddenCause({ product: { hiddenBecause, hiddenReason } }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.hiddenCause}>
      <Icon name="eye-off-outline" size={16} tone="muted" />
      <Text variant="small" tone={hiddenBecause === 'hidden_by_staff' ? 'danger' : 'muted'}>
        {t(`business.hidden.${hiddenBecause}`)}
        {Boolean(hiddenReason) && `\n${t('business.staff.reason', { reason: hiddenReason })}`}
      </Text>
    </Row>
  );
}

/** A hidden product can't be boosted, so its Boost screen only shows results. */
function ProductActions({ product, isBoosted, onEditSoldOut }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: productId, title, hiddenBecause, soldOutCount } = product;
  const boostLabel = t(isBoosted ? 'business.products.extendBoost' : 'business.products.boost');
  const soldOutLabel = t(soldOutCount > 0 ? 'business.soldOut.edit' : 'business.soldOut.open');
  const boostButton = hiddenBecause
    ? { icon: 'stats-chart', label: t('business.products.results') }
    : { icon: 'flash', tone: 'boostText', label: boostLabel };
  return (
    <CardFooter>
      <TextButton
        {...boostButton}
        aria-label={`${boostButton.label}, ${title}`}
        onPress={() => navigation.navigate('Boost', { productId })}
      />
      {(!hiddenBecause || soldOutCount > 0) && (
        <TextButton
          label={soldOutLabel}
          aria-label={`${soldOutLabel}, ${title}`}
          onPress={() => onEditSoldOut(product)}
        />
      )}
    </CardFooter>
  );
}

export const ProductRow = memo(function ProductRow({ product, onEditSoldOut }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { id: productId, businessId, branchCount, soldOutCount, stock, boostedUntil } = product;
  const isBoosted = useMinutesLeft(boostedUntil) > 0;
  const facts = [
    t('business.branchCount', { count: branchCount }),
    soldOutCount > 0 && t('business.soldOut.count', { count: soldOutCount }),
    stock !== null && t('business.products.inStock', { count: stock }),
  ];
  return (
    <Card gap="none" style={styles.card}>
      <Tap
        onPress={() => navigation.navigate('ProductForm', { businessId, productId })}
        style={styles.main}
      >
        <CategoryTile category={product.category} url={product.photos[0]} size={68} />
        <Stack gap="none" grow style={styles.details}>
          <Text variant="strong" lines={2}>
            {product.title}
          </Text>
          <Text variant="small" tone="muted">
            {joinFacts(...facts)}
          </Text>
          <Row spread wrap gap="xs">
            <Text variant="price" tone="accent">
              {format.price(product)}
            </Text>
            {isBoosted && <Tag icon="flash" tint="orange" label={format.left(boostedUntil)} />}
          </Row>
        </Stack>
      </Tap>
      {product.hiddenBecause && <HiddenCause product={product} />}
      <ProductActions product={product} isBoosted={isBoosted} onEditSoldOut={onEditSoldOut} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', gap: space.md, padding: 10, paddingRight: space.md },
  details: { justifyContent: 'space-between', gap: 2 },
  hiddenCause: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
