import { selectionAsync } from 'expo-haptics';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const KEY_DEPTH = 4;

const KINDS = {
  primary: { face: 'brand', edge: 'brandDeep', tone: 'onBrand' },
  boost: { face: 'boost', edge: 'boostDeep', tone: 'onBrand' },
  secondary: { face: 'card', edge: 'line', tone: 'accent', outlined: true },
  danger: { face: 'card', edge: 'danger', tone: 'danger', outlined: true },
};

/** A key that sinks when pressed. */
export function Button({ label, icon, kind = 'primary', busy, disabled, grow, onPress, ...rest }) {
  const { colors } = useTheme();
  const { face, edge, tone, outlined } = KINDS[kind];

  function press() {
    selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: colors[edge] },
        outlined && styles.outlined,
        pressed && styles.sunk,
        disabled && styles.disabled,
        grow && styles.grow,
      ]}
      {...rest}
    >
      <View style={[styles.face, { backgroundColor: colors[face] }]}>
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !busy && <Icon name={icon} tone={tone} />}
        <Text variant="strong" tone={tone} center>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A quiet action, written as teal text. */
export function TextButton({ label, icon, iconAfter, tone = 'accent', onPress, ...rest }) {
  return (
    <Tap label={label} onPress={() => onPress()} style={styles.text} {...rest}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={16} tone={tone} />}
    </Tap>
  );
}

export function IconButton({ icon, size = 22, tone = 'accent', onPress, style, ...rest }) {
  return (
    <Tap onPress={() => onPress()} style={[styles.icon, style]} {...rest}>
      <Icon name={icon} size={size} tone={tone} />
    </Tap>
  );
}

const centred = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  key: { borderRadius: radius.md + 1, paddingBottom: KEY_DEPTH },
  outlined: { paddingTop: 1, paddingHorizontal: 1, paddingBottom: KEY_DEPTH - 1 },
  sunk: { marginTop: KEY_DEPTH - 1, paddingBottom: 1 },
  disabled: { opacity: 0.5 },
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    ...centred,
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  text: { ...centred, flexShrink: 1, gap: space.xs, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  icon: { ...centred, width: TOUCH_SIZE, height: TOUCH_SIZE },
});
