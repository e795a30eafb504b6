import { amountToText } from '@askaround/common/money';
import { optionalTypedAmount } from '@askaround/common/schemas/money';
import { requirePriceOrder } from '@askaround/common/schemas/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button, TextButton } from '../../../components/Button';
import { ChoiceField, SwitchField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useMe } from '../../../hooks/useSession';
import { categoryOptions } from '../../../utils/categories';
import { NO_FILTERS } from './useResultParams';

const createFilterSchema = (currency) =>
  requirePriceOrder(
    z.looseObject({
      minPrice: optionalTypedAmount(currency),
      maxPrice: optionalTypedAmount(currency),
    }),
  );

export function FilterSheet({ search, onApply, onClose }) {
  const { t, i18n } = useTranslation();
  const { currency } = useMe();
  const form = useSchemaForm({
    schema: createFilterSchema(currency),
    defaultValues: {
      category: search.category ?? null,
      minPrice: amountToText(search.minPrice, currency, i18n.language),
      maxPrice: amountToText(search.maxPrice, currency, i18n.language),
      verified: Boolean(search.verified),
    },
    onSubmit: ({ category, minPrice, maxPrice, verified }) =>
      onApply({
        category: category ?? undefined,
        minPrice: minPrice ?? undefined,
        maxPrice: maxPrice ?? undefined,
        verified: verified || undefined,
      }),
  });
  const categories = [
    { value: null, label: t('browse.filters.anyCategory') },
    ...categoryOptions(t),
  ];

  return (
    <Sheet
      title={t('browse.filters.title')}
      onClose={onClose}
      footer={
        <Row gap="lg">
          <TextButton label={t('browse.filters.clear')} onPress={() => onApply(NO_FILTERS)} />
          <Button grow label={t('browse.filters.apply')} onPress={form.submit} />
        </Row>
      }
    >
      <ChoiceField
        form={form}
        name="category"
        label={t('browse.filters.category')}
        options={categories}
      />
      <Row gap="md" style={styles.prices}>
        {['minPrice', 'maxPrice'].map((name) => (
          <TextField
            key={name}
            grow
            form={form}
            name={name}
            label={t(`browse.filters.${name}`)}
            placeholder={currency}
            inputMode="decimal"
          />
        ))}
      </Row>
      <SwitchField
        form={form}
        name="verified"
        icon="checkmark-circle"
        title={t('browse.filters.verified')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ prices: { alignItems: 'flex-start' } });
