import { LIMITS } from '@askaround/common/limits';
import { amountToText } from '@askaround/common/money';
import { typedProductSchema } from '@askaround/common/schemas/catalogue';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OwnerGate } from '../../components/business/OwnerGate';
import { ChoiceField, SwitchField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhotosField } from '../../components/form/PhotosField';
import { TextField } from '../../components/form/TextField';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useConfirm, useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import {
  useDeleteProductMutation,
  useProductToEditQuery,
  useSaveOwnProductMutation,
} from '../../services/businessApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { categoryOptions } from '../../utils/categories';
import { SoldAtField } from './SoldAtField';

const BLANK = { title: '', description: '', photos: [], branchIds: null, active: true };

function useDeletion(product) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [deleteProduct] = useDeleteProductMutation();
  return useAction(async () => {
    const isSure = await confirm({
      title: t('business.deletion.title', { name: product.title }),
      text: t(product.boosted ? 'business.deletion.boostedText' : 'business.deletion.text'),
      action: t('business.deletion.confirm'),
      danger: true,
    });
    if (!isSure) return;
    const { refunded: count } = await deleteProduct(product.id).unwrap();
    toast(t(count > 0 ? 'business.deletion.refunded' : 'business.deletion.done', { count }));
    // The screen underneath may be this very product's.
    if (navigation.isFocused()) navigation.popToTop();
  });
}

function PriceField({ form, schema, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const typed = useWatch({ control: form.control, name: 'price' });
  const { success, data } = schema.shape.price.safeParse(typed);
  return (
    <TextField
      form={form}
      name="price"
      label={t('business.product.price', { currency })}
      hint={success && t('business.product.priceHint', { price: format.money(data, currency) })}
      inputMode="decimal"
    />
  );
}

function ProductForm({ title, business, product = {} }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const [save] = useSaveOwnProductMutation();
  const deletion = useDeletion(product);
  const { id, currency = me.currency } = product;
  const [opened] = useState(product);
  const isSettingUp = !id && business.branchCount === 1 && business.productCount === 0;
  const schema = useMemo(() => typedProductSchema(currency), [currency]);

  const form = useSchemaForm({
    schema,
    defaultValues: {
      ...BLANK,
      ...pick(product, Object.keys(BLANK)),
      category: product.category ?? business.categories[0],
      price: amountToText(product.price, currency, i18n.language),
      stock: String(product.stock ?? ''),
    },
    async onSubmit(values) {
      // Orders may have lowered the stock since the form opened, so only changes are sent.
      const changes = omitBy(values, (value, name) => isEqual(value, opened[name]));
      await save({ id, businessId: business.id, ...changes }).unwrap();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const isCash = useWatch({ control: form.control, name: 'category' }) === 'cash';

  return (
    <FormScreen
      // Someone who has agreed to delete needn't also agree to lose their edits.
      form={{ ...form, isSaving: () => form.isSaving() || deletion.busy }}
      title={title}
      subtitle={isSettingUp ? t('business.step', { step: 3 }) : business.name}
      footer={<ErrorNotice {...deletion} />}
    >
      <TextField form={form} name="title" label={t('business.product.title')} />
      <PriceField form={form} schema={schema} currency={currency} />
      <PhotosField
        form={form}
        name="photos"
        purpose="listing"
        max={LIMITS.photosPerProduct}
        label={t('business.product.photos')}
        hint={t('business.product.photosHint', { limit: LIMITS.photosPerProduct })}
        optional
      />
      <ChoiceField
        form={form}
        name="category"
        label={t('business.product.category')}
        hint={isCash && !business.verified && t('business.product.cashHint')}
        options={categoryOptions(t)}
      />
      <TextField
        form={form}
        name="description"
        label={t('business.description')}
        optional
        multiline
      />
      <TextField
        form={form}
        name="stock"
        label={t('business.product.stock')}
        hint={t('business.product.stockHint')}
        optional
        inputMode="numeric"
      />
      <SoldAtField form={form} business={business} />
      {Boolean(id) && (
        <Menu>
          <SwitchField
            form={form}
            name="active"
            icon="eye-outline"
            title={t('business.product.active')}
          />
          <MenuRow
            icon="trash-outline"
            tone="danger"
            title={t('business.deletion.open')}
            arrow={false}
            disabled={deletion.busy}
            onPress={() => deletion.run()}
          />
        </Menu>
      )}
    </FormScreen>
  );
}

export function ProductFormScreen({ route }) {
  const { t } = useTranslation();
  const { businessId, productId } = route.params;
  const queries = [
    useBusinessNearQuery({ businessId }),
    useProductToEditQuery(productId, { skip: !productId }),
  ];
  const title = t(productId ? 'business.product.edit' : 'business.product.new');
  return (
    <OwnerGate title={title} queries={queries}>
      {(business, product) => <ProductForm title={title} business={business} product={product} />}
    </OwnerGate>
  );
}
