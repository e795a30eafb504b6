import { acceptOfferSchema, checkoutSchema } from '@askaround/common/schemas/orders';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOpenStatus } from '../../components/branch/OpenStatus';
import { Card } from '../../components/Card';
import { LoanFacts } from '../../components/demand/Facts';
import { FormScreen } from '../../components/form/FormScreen';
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
import { EarlierOrder } from './EarlierOrder';
import { NoteField } from './NoteField';
import { ItemCard } from './OrderCard';
import { QuantityField } from './QuantityField';

function ClosedBranchNotice({ branch }) {
  const { t } = useTranslation();
  const { state, label } = useOpenStatus(branch) ?? {};
  if (state !== 'closed' && state !== 'temporarilyClosed') return null;
  return <Notice tint="gold" icon="time-outline" text={t(`orders.checkout.${state}`, { label })} />;
}

/** The form for ordering a product or accepting an offer. `item` is the one or the other. */
function CheckoutForm({ form, item, total, submitLabel, onOrderAgain, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (form.error?.code === 'already_done') {
    const note = form.getValues('note').trim();
    return <EarlierOrder orderId={form.error.reply.id} note={note} onOrderAgain={onOrderAgain} />;
  }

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
        <Fact
          label={t('orders.checkout.toPay')}
          value={total === null ? '—' : format.price({ ...item, price: total })}
        />
      }
    >
      <ItemCard item={item} price={item.price} lines={seller} />
      <ClosedBranchNotice branch={item.branch} />
      {children}
      <NoteField form={form} optional />
      <Notice icon="wallet-outline" text={t('orders.payDirectly')} />
    </FormScreen>
  );
}

function ProductCheckout({ item: product, chosenBranchId, onOrdered }) {
  const { t } = useTranslation();
  const [placeOrder] = usePlaceOrderMutation();
  // The API substitutes another branch when the chosen one is closed or has sold out.
  const branchId = product.branch?.id ?? chosenBranchId;
  const isOtherBranch = Boolean(chosenBranchId) && branchId !== chosenBranchId;
  const terms = { productId: product.id, branchId, unitPrice: product.price };
  const form = useSchemaForm({
    schema: checkoutSchema,
    defaultValues: { quantity: '1', note: '' },
    onSubmit: async (values) => onOrdered(await placeOrder({ ...terms, ...values }).unwrap()),
  });
  const typedQuantity = useWatch({ control: form.control, name: 'quantity' });
  const quantity = checkoutSchema.shape.quantity.safeParse(typedQuantity).data ?? 0;

  return (
    <CheckoutForm
      form={form}
      item={{ ...product, photo: product.photos[0] }}
      total={quantity > 0 ? quantity * product.price : null}
      onOrderAgain={form.submit}
      submitLabel={t('orders.checkout.place')}
    >
      {isOtherBranch && (
        <Notice
          tint="gold"
          icon="storefront-outline"
          text={t('orders.checkout.otherBranch', { name: product.branch.name })}
        />
      )}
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
    onSubmit: async (values) => onOrdered(await accept({ offerId: offer.id, ...values }).unwrap()),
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
      chosenBranchId={branchId}
      onOrdered={({ id }) => navigation.replace('Order', { orderId: id })}
    />
  );
}
