import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { clampScale, offsetOf } from '../../utils/mapGeometry';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

const ON_ORIGIN = { east: 0, north: 0 };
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

/** Rings and markers to scale, with no streets. Zooming in closes on `focus`. */
export function DrawnMap({ origin, focus, size, scale, rings, markers, onScale }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [middle, setMiddle] = useState(ON_ORIGIN);

  function pixelOf(point) {
    const { east, north } = offsetOf(origin, point);
    return {
      x: size.width / 2 + (east - middle.east) / scale,
      y: size.height / 2 - (north - middle.north) / scale,
    };
  }
  const isWithin = (margin, { x, y }) =>
    x > -margin && y > -margin && x < size.width + margin && y < size.height + margin;

  function zoomIn() {
    if (isWithin(0, pixelOf(focus))) setMiddle(offsetOf(origin, focus));
    onScale(clampScale(scale / 2));
  }

  function showAll() {
    setMiddle(ON_ORIGIN);
    onScale(null);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      setMiddle(({ east, north }) => ({
        east: east - changeX * scale,
        north: north + changeY * scale,
      })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onScale((last) => clampScale((last ?? scale) / scaleChange)));

  function draw({ key, point, anchor, element }) {
    const { x, y } = pixelOf(point);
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
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Rings centre={pixelOf(origin)} radii={rings.map((ring) => ring / scale)} size={size} />
          {markers.map(draw)}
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
            onPress={() => onScale(clampScale(scale * 2))}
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
    left: space.lg,
    right: space.lg,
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
