import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { fonts, radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Field } from './Field';

/** A bare text box, for use outside a form. */
export function Input({ label, invalid, style, onBlur, ...rest }) {
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        onBlur?.();
      }}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

/** A labelled text box for one field of a form. Other props go to the TextInput. */
export function TextField({ form, name, label, optional, hint, grow, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} optional={optional} hint={hint} grow={grow} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineColor: colors.accent,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page in on focus.
    fontSize: 16,
    // A browser that scrolls to a refused field must also show the message under it.
    scrollMarginBottom: 72,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
