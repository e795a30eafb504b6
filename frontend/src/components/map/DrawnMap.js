import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { clampScale, getOffset, getPointAtOffset, NO_OFFSET } from '../../utils/mapGeometry';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const TAP_SLOP_PX = 10;
const TINTED_RINGS = 3;
const FULL_NOTE_WIDTH = 375;
// Each marker is aligned inside a box that is larger than any of them.
const BOX = { width: 240, height: 60 };

function Rings({ centre, radii, size }) {
  const { colors } = useTheme();
  const away = Math.hypot(centre.x - size.width / 2, centre.y - size.height / 2);
  const sight = Math.hypot(size.width, size.height) / 2;
  // Dashing a huge circle is slow, even out of sight.
  const inSight = radii.filter((r) => Math.abs(r - away) < sight);
  return (
    <Svg aria-hidden {...size}>
      {radii.slice(0, TINTED_RINGS).map((r, index) => (
        <Circle key={index} cx={centre.x} cy={centre.y} r={r} fill={colors.mapBand} />
      ))}
      {inSight.map((r, index) => (
        <Circle
          key={index}
          cx={centre.x}
          cy={centre.y}
          r={r}
          fill="none"
          stroke={colors.mapRing}
          strokeDasharray="4 4"
        />
      ))}
    </Svg>
  );
}

/**
 * Rings and markers to scale, with no streets, centred `panOffset` from `origin`. Zooming in centres
 * on `focus`. `setPanOffset` and `setScale` are state setters, and a null scale is the default one.
 */
export function DrawnMap({
  origin,
  focus,
  size,
  rings,
  markers,
  scale,
  setScale,
  panOffset,
  setPanOffset,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  function toPixel(point) {
    const { east, north } = getOffset(origin, point);
    return {
      x: size.width / 2 + (east - panOffset.east) / scale,
      y: size.height / 2 - (north - panOffset.north) / scale,
    };
  }
  const isWithin = (margin, { x, y }) =>
    x > -margin && y > -margin && x < size.width + margin && y < size.height + margin;

  function zoomIn() {
    if (focus && isWithin(0, toPixel(focus))) setPanOffset(getOffset(origin, focus));
    setScale(clampScale(scale / 2));
  }

  function showAll() {
    setPanOffset(NO_OFFSET);
    setScale(null);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setPanOffset(({ east, north }) => ({
        east: east - changeX * scale,
        north: north + changeY * scale,
      })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setScale((last) => clampScale((last ?? scale) / scaleChange)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onPress))
    .maxDistance(TAP_SLOP_PX)
    .onStart(({ x, y }) => {
      const east = panOffset.east + (x - size.width / 2) * scale;
      const north = panOffset.north - (y - size.height / 2) * scale;
      onPress(getPointAtOffset(origin, { east, north }));
    });

  function renderMarker({ key, point, anchor, element }) {
    const { x, y } = toPixel(point);
    return (
      isWithin(BOX.height, { x, y }) && (
        <View key={key} style={[styles.box, styles[anchor], { left: x, top: y }]}>
          {element}
        </View>
      )
    );
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Rings centre={toPixel(origin)} radii={rings.map((ring) => ring / scale)} size={size} />
          {markers.map(renderMarker)}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.north}>
        <Icon name="caret-up" size={12} tone="muted" />
        <Text variant="tag" tone="muted">
          N
        </Text>
      </View>
      <Row spread style={styles.foot}>
        <Row style={[styles.plate, styles.note]}>
          <Icon name="cloud-offline-outline" size={16} tone="muted" />
          <Text variant="small" maxFontSizeMultiplier={1.3}>
            {t(size.width < FULL_NOTE_WIDTH ? 'places.map.toScale' : 'places.map.drawn')}
          </Text>
        </Row>
        <Row gap="none" style={styles.plate}>
          <IconButton
            icon="remove"
            label={t('places.map.zoomOut')}
            disabled={clampScale(scale * 2) <= scale}
            onPress={() => setScale(clampScale(scale * 2))}
          />
          <IconButton
            icon="scan-outline"
            size={18}
            label={t('places.map.showAll')}
            onPress={showAll}
          />
          <IconButton
            icon="add"
            label={t('places.map.zoomIn')}
            disabled={clampScale(scale / 2) >= scale}
            onPress={zoomIn}
          />
        </Row>
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    ...BOX,
    position: 'absolute',
    marginLeft: -BOX.width / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  center: { marginTop: -BOX.height / 2, justifyContent: 'center' },
  top: { justifyContent: 'flex-start' },
  bottom: { marginTop: -BOX.height, justifyContent: 'flex-end' },
  north: { position: 'absolute', top: space.sm, right: space.lg, alignItems: 'center' },
  foot: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  plate: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  note: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
}));
