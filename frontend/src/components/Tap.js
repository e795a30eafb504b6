import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be pressed. `label` names it when its text alone would not. */
export function Tap({ label, role = 'button', disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.5 } });
