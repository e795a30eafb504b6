import { lazy, Suspense, useEffect, useMemo } from 'react';
import { NativeModules, Platform } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fromLngLat, toLngLat } from '../../utils/coordinates';
import { scaleOf, zoomOf } from '../../utils/mapGeometry';

const STYLES = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

function NotLoaded({ onFail }) {
  useEffect(() => {
    onFail();
  }, [onFail]);
  return null;
}

// Loaded late, because @rnmapbox/maps throws on import without its native module, and mapbox-gl is
// large. A browser that is offline can't fetch it.
const Mapbox = lazy(() => import('./Mapbox').catch(() => ({ default: NotLoaded })));

const token = () => process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export const hasStreetMap = () =>
  Boolean(token() && (Platform.OS === 'web' || NativeModules.RNMBXModule));

/**
 * A Mapbox map, to mount only if `hasStreetMap()`. It moves to `center` and `scale` when they
 * change. `lines` is GeoJSON, and each of `markers` is `{key, point, anchor, element}`, where the
 * anchor is "center", "top" or "bottom". It calls `onScale(scale)`, `onPress(point)` and
 * `onFail()`.
 */
export function StreetMap({ center, scale, onScale, onPress, ...rest }) {
  const { dark, colors } = useTheme();
  const { lat, lng } = center;
  const camera = useMemo(
    () => ({ center: toLngLat({ lat, lng }), zoom: zoomOf(scale, lat) }),
    [lat, lng, scale],
  );
  return (
    <Suspense>
      <Mapbox
        token={token()}
        styleUrl={dark ? STYLES.dark : STYLES.light}
        lineColor={colors.accent}
        camera={camera}
        onZoom={(zoom) => onScale?.(scaleOf(zoom, lat))}
        onPress={(lngLat) => onPress?.(fromLngLat(lngLat))}
        {...rest}
      />
    </Suspense>
  );
}
