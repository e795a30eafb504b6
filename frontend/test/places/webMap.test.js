import { act, render, screen } from '@testing-library/react-native';
import mapboxgl from 'mapbox-gl';
import { Text } from 'react-native';
import Mapbox from '../../src/components/map/Mapbox.web';

// Mapbox's licence allows running mapbox-gl only with an account, so this stands in for it.
jest.mock('mapbox-gl/dist/mapbox-gl.css', () => ({}));
jest.mock('mapbox-gl', () => {
  const { EventEmitter } = require('node:events');
  const lines = { setData: jest.fn() };
  return {
    supported: jest.fn(() => true),
    Map: jest.fn(() =>
      Object.assign(new EventEmitter(), {
        touchZoomRotate: { disableRotation() {} },
        addLayer() {},
        getSource: () => lines,
        jumpTo() {},
        remove: jest.fn(),
      }),
    ),
    Marker: jest.fn(() => ({
      setLngLat: jest.fn().mockReturnThis(),
      addTo: jest.fn().mockReturnThis(),
      remove: jest.fn(),
    })),
  };
});

// The phone presets have no DOM.
jest.mock('react-dom', () => ({ createPortal: (element) => element }));
beforeAll(() => {
  globalThis.document = { createElement: () => ({ removeAttribute() {} }) };
  globalThis.ResizeObserver = jest.fn(() => ({ observe() {}, disconnect() {} }));
});

const POINT = { lat: 28.614, lng: 77.209 };
const getLastInstance = (constructor) => constructor.mock.results.at(-1).value;

function renderMap() {
  const props = {
    token: 'pk.test',
    camera: { center: [77.209, 28.614], zoom: 12 },
    lines: { type: 'MultiLineString', coordinates: [[]] },
    markers: [{ key: 'pin', point: POINT, anchor: 'bottom', element: <Text>Pin</Text> }],
    onPress: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(<Mapbox {...props} />);
  return props;
}

test('markers and lines go on the map once its style loads, and leave with it', () => {
  const { lines, onPress } = renderMap();
  const map = getLastInstance(mapboxgl.Map);
  act(() => void map.emit('style.load'));
  expect(screen.getByText('Pin')).toBeVisible();
  expect(getLastInstance(mapboxgl.Marker).setLngLat).toHaveBeenCalledWith(POINT);
  expect(map.getSource('lines').setData).toHaveBeenCalledWith(lines);

  map.emit('click', { lngLat: { toArray: () => [77.209, 28.614] } });
  expect(onPress).toHaveBeenCalledWith([77.209, 28.614]);
  screen.unmount();
  expect(map.remove).toHaveBeenCalledTimes(1);
  expect(getLastInstance(mapboxgl.Marker).remove).toHaveBeenCalledTimes(1);
});

test('a loaded style is reported', () => {
  const { onLoad } = renderMap();
  act(() => void getLastInstance(mapboxgl.Map).emit('style.load'));
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test('failed tiles are reported', () => {
  const { onError } = renderMap();
  getLastInstance(mapboxgl.Map).emit('error');
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a browser without WebGL is reported as a failure', () => {
  mapboxgl.supported.mockReturnValueOnce(false);
  expect(renderMap().onError).toHaveBeenCalledTimes(1);
});
