import { acceptOfferSchema, checkoutSchema } from '@askaround/common/schemas/orders';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LoanFacts } from '../../components/demand/Facts';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { SellerName } from '../../components/results/RowParts';
import { Screen } from '../../components/Screen';
import { Fact } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAcceptOfferMutation, usePlaceOrderMutation } from '../../services/ordersApi';
import { useGetOfferQuery } from '../../services/requestsApi';
import { useProductNearQuery } from '../../services/searchApi';
import { ItemCard } from './OrderCard';
import { QuantityField } from './QuantityField';

/** What ordering a product and accepting an offer share. `item` is the one or the other. */
function CheckoutForm({ form, item, total, submitLabel, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seller = (
    <>
      <SellerName business={item.business} />
      <Text variant="small" tone="muted">
        {item.branch?.name}
      </Text>
    </>
  );
  return (
    <FormScreen
      form={form}
      title={t('orders.checkout.title')}
      submitLabel={submitLabel}
      footer={
        <Fact label={t('orders.checkout.toPay')} value={format.money(total, item.currency)} />
      }
    >
      <ItemCard item={item} price={item.price} lines={seller} />
      {children}
      <TextField
        form={form}
        name="note"
        label={t('orders.note')}
        hint={t('orders.checkout.noteHint')}
        optional
        multiline
        autoComplete="street-address"
      />
      <Notice icon="wallet-outline" text={t('orders.payDirectly')} />
    </FormScreen>
  );
}

function ProductCheckout({ item: product, branchId = product.branch?.id, onOrdered }) {
  const { t } = useTranslation();
  const [placeOrder] = usePlaceOrderMutation();
  const shown = { productId: product.id, branchId, unitPrice: product.price };
  const form = useSchemaForm({
    schema: checkoutSchema,
    defaultValues: { quantity: '1', note: '' },
    onSubmit: async (typed) => onOrdered(await placeOrder({ ...shown, ...typed }).unwrap()),
  });
  const typedQuantity = useWatch({ control: form.control, name: 'quantity' });
  const quantity = checkoutSchema.shape.quantity.safeParse(typedQuantity).data ?? 0;

  return (
    <CheckoutForm
      form={form}
      item={{ ...product, photo: product.photos[0] }}
      total={quantity * product.price}
      submitLabel={t('orders.checkout.place')}
    >
      <QuantityField form={form} quantity={quantity} stock={product.stock} />
    </CheckoutForm>
  );
}

function OfferCheckout({ item: offer, onOrdered }) {
  const { t } = useTranslation();
  const [accept] = useAcceptOfferMutation();
  const form = useSchemaForm({
    schema: acceptOfferSchema,
    defaultValues: { note: '' },
    onSubmit: async (typed) => onOrdered(await accept({ offerId: offer.id, ...typed }).unwrap()),
  });
  return (
    <CheckoutForm
      form={form}
      item={{ ...offer, title: offer.title || offer.requestText }}
      total={offer.totalRepayable ?? offer.price}
      submitLabel={t('orders.checkout.accept')}
    >
      {offer.category === 'cash' && (
        <Card>
          <LoanFacts {...offer} />
        </Card>
      )}
    </CheckoutForm>
  );
}

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { offerId, productId, branchId } = route.params ?? {};
  const offer = useGetOfferQuery(offerId, { skip: !offerId });
  const product = useProductNearQuery({ productId, branchId }, { skip: Boolean(offerId) });
  const [query, Checkout] = offerId ? [offer, OfferCheckout] : [product, ProductCheckout];

  if (!query.currentData) {
    return (
      <Screen title={t('orders.checkout.title')}>
        <Loaded query={query} />
      </Screen>
    );
  }
  return (
    <Checkout
      item={query.currentData}
      branchId={branchId}
      onOrdered={({ id }) => navigation.replace('Order', { orderId: id })}
    />
  );
}
