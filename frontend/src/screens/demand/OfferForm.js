import { amountToText } from '@askaround/common/money';
import { offerFormSchema } from '@askaround/common/schemas/demand';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField } from '../../components/demand/Fields';
import { RequestCard } from '../../components/demand/RequestCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ReportButton } from '../../components/moderation/ReportButton';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMe } from '../../hooks/useSession';
import { useMakeOfferMutation } from '../../services/demandApi';
import { dayIn, dayOf } from '../../utils/days';
import { ProductLink } from './ProductLink';

function LoanFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField form={form} name="price" label={t('requests.loan.amount')} />
      <TextField
        form={form}
        name="termMonths"
        inputMode="numeric"
        label={t('requests.loan.months')}
      />
      <AmountField
        form={form}
        name="totalRepayable"
        label={t('requests.loan.repayable')}
        hint={t('demand.form.repayableHint')}
      />
    </>
  );
}

export function OfferForm({ request, onSent }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { currency } = useMe();
  const [makeOffer] = useMakeOfferMutation();
  const { id: requestId, businessId, extras, directedProduct } = request;
  const [product, setProduct] = useState(directedProduct);
  const hasLinkedProduct = useRef(Boolean(directedProduct));
  const previousOffer = request.offers.find(({ id }) => id === request.offer?.id);
  const isLoan = request.category === 'cash';
  const days = { first: dayIn(0), last: dayOf(request.expiresAt) };
  const toInputText = (minor) => amountToText(minor ?? null, currency, i18n.language);

  const form = useSchemaForm({
    schema: offerFormSchema(currency, days, isLoan),
    defaultValues: {
      productId: directedProduct?.id ?? null,
      title: '',
      price: toInputText(isLoan ? extras.amount : directedProduct?.price),
      termMonths: String(extras.termMonths ?? ''),
      totalRepayable: '',
      note: '',
      lastDay: days.last,
    },
    async onSubmit({ lastDay, ...offer }) {
      const validUntil = endOfDay(parseISO(lastDay)).toISOString();
      await makeOffer({ ...offer, requestId, businessId, validUntil }).unwrap();
      onSent();
    },
    onAlreadyDone: onSent,
  });

  function linkProduct(nextProduct) {
    const options = { shouldDirty: true, shouldValidate: true };
    setProduct(nextProduct);
    form.setValue('productId', nextProduct?.id ?? null, options);
    if (!nextProduct) return;
    // The product replaces the title field, whose error could no longer be seen.
    form.setValue('title', '', options);
    // A price typed before any product was linked is kept. One for another product is not.
    const keepsPrice = !hasLinkedProduct.current && form.getValues('price') !== '';
    if (!isLoan && !keepsPrice) form.setValue('price', toInputText(nextProduct.price), options);
    hasLinkedProduct.current = true;
  }

  return (
    <FormScreen form={form} title={t('demand.form.title')} submitLabel={t('demand.form.submit')}>
      <RequestCard request={request} />
      {Boolean(previousOffer?.endReason) && (
        <Notice
          tint="gold"
          text={t('demand.form.previousEnded', {
            reason: t(`requests.offer.endReasons.${previousOffer.endReason}`),
          })}
        />
      )}
      <ProductLink form={form} request={request} product={product} onChange={linkProduct} />
      {isLoan ? (
        <LoanFields form={form} />
      ) : (
        <AmountField
          form={form}
          name="price"
          label={t('demand.form.price')}
          hint={t('demand.form.zeroPriceHint', {
            label: format.price({ price: 0, category: request.category }),
          })}
        />
      )}
      <TextField form={form} name="note" optional multiline label={t('demand.form.note')} />
      <DayField
        form={form}
        name="lastDay"
        label={t('requests.offer.validUntil')}
        hint={t('demand.form.validHint')}
        {...days}
      />
      <ReportButton subject="request" id={requestId} />
    </FormScreen>
  );
}
