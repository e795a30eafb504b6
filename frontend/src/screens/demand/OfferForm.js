import { amountToText } from '@askaround/common/money';
import { offerFormSchema } from '@askaround/common/schemas/demand';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField } from '../../components/demand/Fields';
import { RequestCard } from '../../components/demand/RequestCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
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
  const { currency } = useMe();
  const [makeOffer] = useMakeOfferMutation();
  const { id: requestId, businessId, extras } = request;
  const isLoan = request.category === 'cash';
  const days = { first: dayIn(0), last: dayOf(request.expiresAt) };
  const asTyped = (minor) => amountToText(minor ?? null, currency, i18n.language);

  const form = useSchemaForm({
    schema: offerFormSchema(currency, days, isLoan),
    defaultValues: {
      productId: null,
      title: '',
      price: asTyped(extras.amount),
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
  });

  function suggestPrice({ price }) {
    if (!form.getValues('price')) form.setValue('price', asTyped(price), { shouldValidate: true });
  }

  return (
    <FormScreen form={form} title={t('demand.form.title')} submitLabel={t('demand.form.submit')}>
      <RequestCard request={request} />
      <ProductLink form={form} request={request} onLinked={suggestPrice} />
      {isLoan ? (
        <LoanFields form={form} />
      ) : (
        <AmountField form={form} name="price" label={t('demand.form.price')} />
      )}
      <TextField form={form} name="note" optional multiline label={t('demand.form.note')} />
      <DayField
        form={form}
        name="lastDay"
        label={t('requests.offer.validUntil')}
        hint={t('demand.form.validHint')}
        {...days}
      />
    </FormScreen>
  );
}
