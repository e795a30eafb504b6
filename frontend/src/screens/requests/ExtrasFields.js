import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, DayField } from '../../components/demand/Fields';
import { TextField } from '../../components/form/TextField';
import { dayIn } from '../../utils/days';

export const createBlankExtras = () => ({
  checkIn: dayIn(1),
  checkOut: dayIn(2),
  pickup: '',
  dropoff: '',
  amount: '',
  termMonths: '',
  offering: '',
});

/** What the chosen category asks for beyond the text. */
export function ExtrasFields({ form }) {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: 'category' });
  const fields = {
    stay: {
      checkIn: [DayField, { first: dayIn(0) }],
      checkOut: [DayField, { first: dayIn(1) }],
    },
    move: { pickup: [TextField], dropoff: [TextField, { hint: t('requests.form.placeHint') }] },
    cash: {
      amount: [AmountField],
      termMonths: [TextField, { label: t('requests.loan.months'), inputMode: 'numeric' }],
    },
    swap: { offering: [TextField] },
  };
  return Object.entries(fields[category] ?? {}).map(([name, [Input, props]]) => (
    <Input
      key={name}
      form={form}
      name={`extras.${name}`}
      label={t(`requests.extras.${name}`)}
      {...props}
    />
  ));
}
