import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/useSession';
import { Field } from '../form/Field';
import { TextField } from '../form/TextField';
import { DayInput } from './DayInput';

/** A day from `first` to `last`, for one field of a form. */
export function DayField({ form, name, label, hint, first, last }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <DayInput {...{ label, value, first, last, onChange }} invalid={Boolean(error)} />
    </Field>
  );
}

export function AmountField({ label, ...field }) {
  const { t } = useTranslation();
  const { currency } = useMe();
  return (
    <TextField
      label={t('requests.inCurrency', { label, currency })}
      inputMode="decimal"
      {...field}
    />
  );
}
