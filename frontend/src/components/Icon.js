import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';

const { glyphMap } = Ionicons;

/**
 * Decoration only: the control around it carries the name. The font is loaded at start-up, so this
 * draws the glyph without the two components that Ionicons adds to wait for it.
 */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', color }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors[tone] }]}
    >
      {String.fromCodePoint(glyphMap[name] ?? glyphMap.help)}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
