import mapValues from 'lodash/mapValues';
import { Text as NativeText, StyleSheet } from 'react-native';
import { typeScale } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';

/** `variant` is a step of the type scale, and `tone` one of the theme's colours. */
export function Text({ variant = 'body', tone = 'text', lines, center, grow, style, ...rest }) {
  const tones = useTones();
  return (
    <NativeText
      numberOfLines={lines}
      style={[styles[variant], tones[tone], center && styles.center, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const useTones = makeStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...mapValues(typeScale, (face) => ({ ...face, flexShrink: 1 })),
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
