import {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import once from 'lodash/once';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toLngLat } from '../../utils/coordinates';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, top: { x: 0.5, y: 0 }, bottom: { x: 0.5, y: 1 } };

const configureMapbox = once(async (token) => {
  await setAccessToken(token);
  setTelemetryEnabled(false);
});

export default function Mapbox({
  token,
  styleUrl,
  camera,
  lines,
  lineColor,
  markers,
  onCameraChange,
  onPress,
  onLoad,
  onError,
}) {
  const [hasToken, setHasToken] = useState(false);
  useEffect(() => {
    configureMapbox(token).then(() => setHasToken(true));
  }, [token]);
  if (!hasToken) return null;

  const stop = { centerCoordinate: camera.center, zoomLevel: camera.zoom };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={styleUrl}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent
      onMapIdle={({ properties }) => onCameraChange(properties)}
      onPress={({ geometry }) => onPress(geometry.coordinates)}
      onDidFinishLoadingStyle={onLoad}
      onMapLoadingError={onError}
    >
      <Camera defaultSettings={stop} {...stop} animationMode="none" />
      {lines && (
        <ShapeSource id="lines" shape={lines}>
          <LineLayer id="lines" style={{ lineColor, lineDasharray: [4, 4] }} />
        </ShapeSource>
      )}
      {markers.map(({ key, point, anchor, element }) => (
        <MarkerView key={key} coordinate={toLngLat(point)} anchor={ANCHORS[anchor]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
