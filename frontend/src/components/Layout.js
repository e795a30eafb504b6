import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';

/** Children one under another. `gap` is a step of the spacing scale, or "none". */
export function Stack({ gap = 'md', grow, style, ...rest }) {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ gap = 'sm', spread, wrap, grow, style, ...rest }) {
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        spread && styles.spread,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export const Divider = memo(function Divider() {
  return <View style={useLine().line} />;
});

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

const useLine = makeStyles(({ colors }) => ({ line: { height: 1, backgroundColor: colors.line } }));
