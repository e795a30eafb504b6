import { useController } from 'react-hook-form';
import { ChipGroup } from '../Chip';
import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';
import { PickerInput } from './PickerInput';

/** Chips for one field of a form: one choice, or several when its value is an array. */
export function ChoiceField({ form, name, options, ...look }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field {...look} error={fieldState.error?.message}>
      <ChipGroup
        label={look.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** The platform's picker for one field of a form, where there are too many options for chips. */
export function PickerField({ form, name, label, hint, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerInput label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SwitchField({ form, name, ...row }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
