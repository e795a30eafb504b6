import { LIMITS } from '@askaround/common/limits';
import { amountToText } from '@askaround/common/money';
import { typedProductSchema } from '@askaround/common/schemas/catalogue';
import { useNavigation } from '@react-navigation/native';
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
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { useProductToEditQuery, useSaveOwnProductMutation } from '../../services/businessApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { categoryOptions } from '../../utils/categories';
import { SoldAtField } from './SoldAtField';
import { SoldOutSheet } from './SoldOutSheet';
import { StaffNotice } from './StaffNotice';
import { useProductChangeWarning } from './useChangeWarnings';
import { formatStock, useLiveStock } from './useLiveStock';
import { useProductDeletion } from './useProductDeletion';

const BLANK = { title: '', description: '', photos: [], branchIds: null, active: true };
const ZERO_PRICE_CATEGORIES = ['swap', 'services'];

function PriceField({ form, schema, currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, category] = useWatch({ control: form.control, name: ['price', 'category'] });
  const { success, data: price } = schema.shape.price.safeParse(typed);
  const hint = success
    ? t('business.product.priceHint', { price: format.price({ price, currency, category }) })
    : ZERO_PRICE_CATEGORIES.includes(category) && t(`business.product.zeroPriceHint.${category}`);
  return (
    <TextField
      form={form}
      name="price"
      label={t('business.product.price', { currency })}
      hint={hint}
      inputMode="decimal"
    />
  );
}

function CategoryField({ form, business, savedCategory }) {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: 'category' });
  const hints = [
    category !== savedCategory &&
      !business.categories.includes(category) &&
      t('business.product.newCategoryHint', { category: t(`common.categories.${category}`) }),
    category === 'cash' && !business.verified && t('business.product.cashHint'),
  ];
  return (
    <ChoiceField
      form={form}
      name="category"
      label={t('business.product.category')}
      hint={hints.filter(Boolean).join(' ')}
      options={categoryOptions(t)}
    />
  );
}

function SoldOutRow({ product }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="storefront-outline"
        title={t('business.soldOut.edit')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SoldOutSheet product={product} onClose={() => setOpen(false)} />}
    </>
  );
}

function ProductForm({ title, business, product = {} }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const [save] = useSaveOwnProductMutation();
  const deletion = useProductDeletion(product);
  const confirmChange = useProductChangeWarning(product, business);
  const { id, currency = me.currency } = product;
  const isSettingUp = !id && business.branchCount === 1 && business.productCount === 0;
  const schema = useMemo(() => typedProductSchema(currency), [currency]);

  function leaveForm() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useSchemaForm({
    schema,
    defaultValues: {
      ...BLANK,
      ...pick(product, Object.keys(BLANK)),
      category: product.category ?? business.categories[0],
      price: amountToText(product.price, currency, i18n.language),
      stock: formatStock(product.stock),
    },
    async onSubmit(values, editedValues) {
      if (!(await confirmChange(editedValues))) return;
      await save({ id, businessId: business.id, ...(id ? editedValues : values) }).unwrap();
      leaveForm();
    },
    onAlreadyDone: leaveForm,
  });
  useLiveStock(form, product.stock);

  return (
    <FormScreen
      // Someone who has agreed to delete needn't also agree to lose their edits.
      form={{ ...form, isSaving: () => form.isSaving() || deletion.busy }}
      title={title}
      subtitle={isSettingUp ? t('business.step', { step: 3 }) : business.name}
      footer={<ErrorNotice {...deletion} />}
    >
      {product.hiddenBecause === 'hidden_by_staff' && (
        <StaffNotice
          subject={business.hiddenByStaff ? 'business' : 'product'}
          reason={product.hiddenReason}
        />
      )}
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
      <CategoryField form={form} business={business} savedCategory={product.category} />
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
          {product.branchCount > 0 && <SoldOutRow product={product} />}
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
