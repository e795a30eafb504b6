import mapboxgl from 'mapbox-gl';
import 'mapbox-gl/dist/mapbox-gl.css';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

const FILL = { position: 'absolute', inset: 0 };
const NO_LINES = { type: 'MultiLineString', coordinates: [] };

function Marker({ map, point: { lat, lng }, anchor, element }) {
  const [node] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new mapboxgl.Marker({ element: node, anchor })
      .setLngLat({ lat, lng })
      .addTo(map);
    // Mapbox calls every marker "Map marker", while what it holds has a name of its own.
    node.removeAttribute('aria-label');
    return () => {
      marker.remove();
    };
  }, [map, node, anchor, lat, lng]);
  return createPortal(element, node);
}

function StyledMap({ token, styleUrl, camera, lines = NO_LINES, lineColor, markers, ...handlers }) {
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const callHandler = useEffectEvent((name, value) => handlers[name](value));

  const createMap = useEffectEvent(() => {
    const instance = new mapboxgl.Map({
      container: container.current,
      accessToken: token,
      style: styleUrl,
      projection: 'mercator',
      dragRotate: false,
      touchPitch: false,
      performanceMetricsCollection: false,
      ...camera,
    });
    instance.touchZoomRotate.disableRotation();
    instance.on('error', () => callHandler('onError'));
    instance.on('moveend', () =>
      callHandler('onCameraChange', {
        center: instance.getCenter().toArray(),
        zoom: instance.getZoom(),
      }),
    );
    instance.on('click', ({ lngLat }) => callHandler('onPress', lngLat.toArray()));
    instance.once('style.load', () => {
      instance.addLayer({
        id: 'lines',
        type: 'line',
        source: { type: 'geojson', data: NO_LINES },
        paint: { 'line-color': lineColor, 'line-dasharray': [4, 4] },
      });
      setMap(instance);
      callHandler('onLoad');
    });
    return instance;
  });

  useEffect(() => {
    if (!mapboxgl.supported()) return void callHandler('onError');
    const instance = createMap();
    // Mapbox follows the size of the window, but not of its own container.
    const observer = new ResizeObserver(() => instance.resize());
    observer.observe(container.current);
    return () => {
      observer.disconnect();
      instance.remove();
    };
  }, []);

  useEffect(() => {
    map?.jumpTo(camera);
  }, [map, camera]);

  useEffect(() => {
    map?.getSource('lines').setData(lines);
  }, [map, lines]);

  return (
    <>
      <div ref={container} style={FILL} />
      {map && markers.map(({ key, ...marker }) => <Marker key={key} map={map} {...marker} />)}
    </>
  );
}

/** A change of style would drop the lines, so each style gets a map of its own. */
export default function Mapbox(props) {
  return <StyledMap key={props.styleUrl} {...props} />;
}
