import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SaveButton } from '../../components/flow/SaveButton';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { CategoryTile } from '../../components/Pictures';
import { Distance, SellerName } from '../../components/results/RowParts';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { useImpressionTracking } from '../../hooks/useProductEvents';
import { useSavedInfiniteQuery } from '../../services/flowApi';

const SavedRow = memo(function SavedRow({ product }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id: productId, title, available, distanceM } = product;
  return (
    <Card gap="none" style={styles.card}>
      <Tap onPress={() => navigation.navigate('Product', { productId })} style={styles.main}>
        <CategoryTile category={product.category} url={product.photo} size={68} />
        <Stack gap="xs" grow>
          <Text variant="strong" lines={2}>
            {title}
          </Text>
          <SellerName business={product.business} />
          <Row wrap style={styles.facts}>
            <Text variant="price" tone={available ? 'accent' : 'muted'}>
              {format.price(product)}
            </Text>
            {!available && <Tag tint="grey" label={t('flow.unavailable')} />}
            {available && distanceM !== null && <Distance metres={distanceM} />}
          </Row>
        </Stack>
      </Tap>
      <SaveButton productId={productId} title={title} isSaved />
    </Card>
  );
});

export function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const saved = useSavedInfiniteQuery(usePosition().origin);
  const impressionTracking = useImpressionTracking();
  return (
    <Screen title={t('account.saved')} scroll={false}>
      <PagedList
        query={saved}
        renderItem={({ item }) => <SavedRow product={item} />}
        empty={
          <EmptyState
            icon="heart"
            title={t('flow.noneSaved.title')}
            text={t('flow.noneSaved.text')}
          >
            <Button
              label={t('flow.noneSaved.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Flow' })}
            />
          </EmptyState>
        }
        {...impressionTracking}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.xs },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 10 },
  facts: { columnGap: space.md, rowGap: 0 },
});
