import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { Input, TextField } from '../../components/form/TextField';
import { Row, Stack } from '../../components/Layout';
import { CategoryTile } from '../../components/Pictures';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useDebouncedChange } from '../../hooks/useDebouncedChange';
import { useFormat } from '../../hooks/useFormat';
import { useOfferableProductsInfiniteQuery } from '../../services/demandApi';

function ProductCard({ product, end, ...card }) {
  const format = useFormat();
  return (
    <Card style={styles.product} {...card}>
      <Row gap="md">
        <CategoryTile category={product.category} url={product.photo} size={48} />
        <Stack gap="none" grow>
          <Text variant="strong">{product.title}</Text>
          <Text variant="label" tone="accent">
            {format.price(product)}
          </Text>
        </Stack>
        {end}
      </Row>
    </Card>
  );
}

function ProductSheet({ request: { businessId, category }, onChoose, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useDebouncedChange(typed, q, setQ);
  return (
    <Sheet tall title={t('demand.products.title')} onClose={onClose}>
      <Input
        label={t('demand.products.search')}
        placeholder={t('demand.products.search')}
        value={typed}
        onChangeText={setTyped}
      />
      <SheetList
        query={useOfferableProductsInfiniteQuery({ businessId, category, q })}
        renderItem={({ item }) => <ProductCard product={item} onPress={() => onChoose(item)} />}
        empty={
          <EmptyState
            icon="pricetags"
            title={t('demand.products.none', { category: t(`common.categories.${category}`) })}
            text={t('demand.products.noneText')}
          />
        }
      />
    </Sheet>
  );
}

/** What an offer is for: one of the business's products, or else a few typed words. */
export function ProductLink({ form, request, product, onChange }) {
  const { t } = useTranslation();
  const { fieldState } = useController({ control: form.control, name: 'productId' });
  const [isChoosing, setChoosing] = useState(false);

  function chooseProduct(chosen) {
    setChoosing(false);
    onChange(chosen);
  }

  if (product) {
    const unlink = (
      <IconButton icon="close" label={t('demand.form.unlink')} onPress={() => onChange(null)} />
    );
    return (
      <Field label={t('demand.form.linked')} error={fieldState.error?.message}>
        <ProductCard product={product} end={unlink} />
      </Field>
    );
  }
  return (
    <Stack gap="sm">
      <TextField form={form} name="title" optional label={t('demand.form.what')} />
      <Button
        kind="secondary"
        icon="link"
        label={t('demand.form.link')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ProductSheet
          request={request}
          onChoose={chooseProduct}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ product: { padding: space.md } });
