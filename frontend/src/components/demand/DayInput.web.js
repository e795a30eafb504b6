import { fonts, radius, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function DayInput({ label, value, first, last, invalid, onChange }) {
  const { dark, colors } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={first}
      max={last}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 48,
        paddingInline: space.lg,
        border: `1px solid ${invalid ? colors.danger : colors.outline}`,
        borderRadius: radius.md,
        outlineColor: colors.accent,
        backgroundColor: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
