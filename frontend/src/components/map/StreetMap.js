import { lazy, Suspense, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { NativeModules, Platform } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { fromLngLat, toLngLat } from '../../utils/coordinates';
import { zoomToScale, scaleToZoom } from '../../utils/mapGeometry';

const STYLES = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

// Android never reports a loading error, and no platform does while the map service hangs.
const STYLE_TIMEOUT_MS = 6000;

function NotLoaded({ onError }) {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}

// Loaded late, because @rnmapbox/maps throws on import without its native module, and mapbox-gl is
// large. A browser that is offline can't fetch it.
const Mapbox = lazy(() => import('./Mapbox').catch(() => ({ default: NotLoaded })));

const getToken = () => process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export const hasStreetMap = () =>
  Boolean(getToken() && (Platform.OS === 'web' || NativeModules.RNMBXModule));

/**
 * A Mapbox map, to mount only if `hasStreetMap()`. It moves to `center` and `scale` when they
 * change. `lines` is GeoJSON, and each of `markers` is `{key, point, anchor, element}`, where the
 * anchor is "center", "top" or "bottom". It calls `onViewChange({center, scale})` and
 * `onPress(point)`, and `onFail()` if its style does not load. A tile that fails later is ignored.
 */
export function StreetMap({ center, scale, onViewChange, onPress, onFail, ...rest }) {
  const { dark, colors } = useTheme();
  const { lat, lng } = center;
  const camera = useMemo(
    () => ({ center: toLngLat({ lat, lng }), zoom: scaleToZoom(scale, lat) }),
    [lat, lng, scale],
  );

  const [isLoaded, setIsLoaded] = useState(false);
  const handleTimeout = useEffectEvent(onFail);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => handleTimeout(), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <Suspense>
      <Mapbox
        token={getToken()}
        styleUrl={dark ? STYLES.dark : STYLES.light}
        lineColor={colors.accent}
        camera={camera}
        onCameraChange={(view) =>
          onViewChange?.({ center: fromLngLat(view.center), scale: zoomToScale(view.zoom, lat) })
        }
        onLoad={() => setIsLoaded(true)}
        onError={() => !isLoaded && onFail()}
        onPress={(lngLat) => onPress?.(fromLngLat(lngLat))}
        {...rest}
      />
    </Suspense>
  );
}
