import { View } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { ORIGIN_DOT_PX } from '../../utils/mapGeometry';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';

const LETTER_PX = 7.5;
const BOLT_PX = 12;
const PADDING_PX = 10;
const MAX_LETTERS = 16;
const MAX_FONT_SCALE = 1.3;

/** A pin's width is set rather than measured, so that grouping knows it before anything is drawn. */
export const getPinWidth = ({ text, boosted }, fontScale) =>
  Math.max(
    TOUCH_SIZE,
    (Math.min(text.length, MAX_LETTERS) + 1) * LETTER_PX * Math.min(fontScale, MAX_FONT_SCALE) +
      (boosted ? BOLT_PX : 0) +
      2 * PADDING_PX,
  );

/** The tip marks the location, and is on the `anchor` side: "bottom" or "top". */
export function Pin({ text, label, boosted, selected, width, anchor, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const face = colors[(boosted && 'boost') || (selected && 'brand') || 'paper'];
  const edge = selected ? colors.text : face;
  const tone = boosted || selected ? 'onBrand' : 'ink';
  const isFlipped = anchor === 'top';
  return (
    <Tap
      label={label}
      aria-expanded={selected}
      onPress={onPress}
      style={[styles.pin, isFlipped && styles.flippedPin, { width }]}
    >
      <View style={[styles.pill, { backgroundColor: face, borderColor: edge }]}>
        {boosted && <Icon name="flash" size={BOLT_PX} tone={tone} />}
        <Text variant="tag" tone={tone} lines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
      </View>
      <View style={[styles.tip, isFlipped && styles.flippedTip, { borderTopColor: edge }]} />
    </Tap>
  );
}

export function OriginDot({ label }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.origin}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

export function RingLabel({ text }) {
  return (
    <Text aria-hidden variant="tag" tone="accent">
      {text}
    </Text>
  );
}

/** A dot on the town's centre, above its name. Its anchor is "top". */
export function TownLabel({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.town}>
      <View style={styles.townDot} />
      <Text variant="tag" lines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {name}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pin: { height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: PADDING_PX - 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    boxShadow: shadows.raised,
  },
  tip: { marginTop: -1, borderWidth: 6, borderBottomWidth: 0, borderColor: 'transparent' },
  flippedPin: { flexDirection: 'column-reverse' },
  flippedTip: { marginTop: 0, marginBottom: -1, transform: [{ rotate: '180deg' }] },
  town: { alignItems: 'center', marginTop: -3, pointerEvents: 'none' },
  townDot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.muted },
  origin: { padding: space.lg },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.you,
    opacity: 0.2,
  },
  dot: {
    width: ORIGIN_DOT_PX,
    height: ORIGIN_DOT_PX,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.paper,
    backgroundColor: colors.you,
  },
}));
