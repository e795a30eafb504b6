import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { makeStyles } from '../../hooks/useTheme';
import { getRingRadii, NO_OFFSET } from '../../utils/mapGeometry';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { DrawnMap } from './DrawnMap';
import { hasStreetMap, StreetMap } from './StreetMap';
import { buildRingMarkers } from './useMapMarkers';
import { useTownMarkers } from './useTownMarkers';

const WORLD_VIEW = { center: { lat: 20, lng: 0 }, scale: 70_000 };
const HEIGHT = 320;

function DrawnPinMap({ view: { center: origin, scale: defaultScale }, width, markers, ...rest }) {
  const format = useFormat();
  const [chosenScale, setChosenScale] = useState(null);
  const [panOffset, setPanOffset] = useState(NO_OFFSET);
  const scale = chosenScale ?? defaultScale;
  const rings = getRingRadii((HEIGHT / 2) * scale, scale);
  const townMarkers = useTownMarkers({ origin, panOffset, scale });
  return (
    <DrawnMap
      origin={origin}
      size={{ width, height: HEIGHT }}
      rings={rings}
      markers={[...buildRingMarkers(origin, rings.slice(0, 1), format), ...townMarkers, ...markers]}
      scale={scale}
      setScale={setChosenScale}
      panOffset={panOffset}
      setPanOffset={setPanOffset}
      {...rest}
    />
  );
}

/**
 * A map that shows `pin`, calls `onPress(point)`, and moves whenever `view` (`{center, scale}`)
 * changes. Without streets and without a `view`, there is nothing to draw.
 */
export function PinMap({ view, pin, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasStreets, setHasStreets] = useState(hasStreetMap);
  const [width, setWidth] = useState(0);
  if (!hasStreets && !view) return null;

  const element = <Icon name="location" size={40} tone="accent" />;
  const markers = pin ? [{ key: 'pin', point: pin, anchor: 'bottom', element }] : [];
  return (
    <>
      <View
        role="group"
        aria-label={t('places.pin.map')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.map}
      >
        {hasStreets ? (
          <StreetMap
            {...(view ?? WORLD_VIEW)}
            markers={markers}
            onPress={onPress}
            onFail={() => setHasStreets(false)}
          />
        ) : (
          <DrawnPinMap
            key={JSON.stringify(view)}
            view={view}
            width={width}
            focus={pin}
            markers={markers}
            onPress={onPress}
          />
        )}
      </View>
      <Text variant="small" tone="muted">
        {t('places.pin.tap')}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.mapGround,
  },
}));
