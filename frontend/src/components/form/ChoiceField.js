import { useController } from 'react-hook-form';
import { ChipGroup } from '../Chip';
import { SwitchRow } from '../Menu';
import { Field } from './Field';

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

export function SwitchField({ form, name, ...row }) {
  const { field } = useController({ control: form.control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}
