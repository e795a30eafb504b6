import '@rnmapbox/maps/setup-jest';
import { metresBetween, pointAt } from '@askaround/common/distance';
import { Camera, MapView, MarkerView, ShapeSource } from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { NativeModules, Text } from 'react-native';
import { positionStandIn } from '../../../dev/app/standIns/position';
import { PinPicker } from '../../src/components/map/PinPicker';
import { ResultsMap } from '../../src/components/map/ResultsMap';
import { press, settle, type } from '../helpers/gestures';
import { renderParts } from './renderParts';

const IKEJA = { lat: 6.6018, lng: 3.3515 };
const LAYOUT = { nativeEvent: { layout: { width: 390, height: 500 } } };
const DRAWING = /Positions are to scale/;
const { RNMBXModule } = NativeModules;
// Both phones have this event, but the library's mock leaves it out.
RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

const getMapView = () => screen.UNSAFE_getByType(MapView);

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  NativeModules.RNMBXModule = RNMBXModule;
});

describe('the results map', () => {
  const row = (title, price, distanceM, bearing, boosted = false) => ({
    id: title,
    title,
    price,
    currency: 'NGN',
    boosted,
    distanceM,
    business: { id: title, name: `${title} House` },
    branch: pointAt(IKEJA, distanceM, bearing),
  });
  const ROWS = [
    row('Tray', 1_850_000, 1900, 0, true),
    row('Rice', 280_000, 3000, 180),
    row('Beans', 150_000, 3400, 180),
  ];

  const onSearchArea = jest.fn();

  async function renderMap(rows = ROWS) {
    const card = ({ id }) => <Text>Card of {id}</Text>;
    await renderParts(
      <ResultsMap origin={IKEJA} rows={rows} renderCard={card} onSearchArea={onSearchArea} />,
    );
    await settle(() => fireEvent(screen.getByLabelText('Map of the results'), 'layout', LAYOUT));
  }

  async function renderStreetMap(rows) {
    await renderMap(rows);
    await settle(() => fireEvent(getMapView().children[0], 'layout', LAYOUT));
  }

  const getPinLabels = () =>
    screen.getAllByRole('button', { name: /km$/ }).map((pin) => pin.props.accessibilityLabel);
  const PINS = ['Tray, ₦18,500, Boosted, 1.9\u00a0km', '2 sellers, 3\u00a0km'];

  test('Mapbox gets the token, the buyer, 2 km rings and the pins, longitude first', async () => {
    await renderStreetMap();
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(screen.UNSAFE_getByType(Camera.type).props.centerCoordinate).toEqual([3.3515, 6.6018]);

    const outlines = screen.UNSAFE_getByType(ShapeSource).props.shape.coordinates;
    const radii = outlines.map(([[lng, lat]]) => metresBetween(IKEJA, { lat, lng }));
    expect(radii).toEqual([2000, 4000, 6000]);
    const places = screen.UNSAFE_getAllByType(MarkerView).map(({ props }) => props.coordinate);
    expect(places).toContainEqual([ROWS[0].branch.lng, ROWS[0].branch.lat]);
    expect(getPinLabels()).toEqual(PINS);
    expect(screen.queryByText(DRAWING)).toBeNull();
  });

  test('Mapbox anchors a pin just south of the buyer at its top, clear of the dot', async () => {
    const southRow = row('Suya', 300_000, 400, 180);
    await renderStreetMap([ROWS[1], southRow]);
    const marker = screen
      .UNSAFE_getAllByType(MarkerView)
      .find(({ props }) => props.coordinate[1] === southRow.branch.lat);
    expect(marker.props.anchor).toEqual({ x: 0.5, y: 0 });
  });

  test('every row of a group can be reached, and zooming in parts the group', async () => {
    await renderStreetMap();
    expect(screen.getByText('Card of Tray')).toBeVisible();
    await press(/^2 sellers/);
    expect(screen.getByText('Card of Rice')).toBeVisible();
    await press('Previous on this pin');
    expect(screen.getByText('2 of 2 on this pin')).toBeVisible();

    await settle(() =>
      getMapView().props.onMapIdle({ properties: { center: [3.3515, 6.6018], zoom: 15 } }),
    );
    expect(getPinLabels()).toHaveLength(3);
    expect(screen.getByText('Card of Beans')).toBeVisible();
  });

  test('moving the map offers to search around its centre', async () => {
    await renderStreetMap();
    expect(screen.queryByText('Search this area')).toBeNull();
    await settle(() =>
      getMapView().props.onMapIdle({ properties: { center: [3.38, 6.51], zoom: 13 } }),
    );
    await press('Search this area');
    const [point] = onSearchArea.mock.lastCall;
    expect(metresBetween(point, { lat: 6.51, lng: 3.38 })).toBeLessThanOrEqual(1);
  });

  test('a style that has not loaded after 6 s gives the drawing, with no error event', async () => {
    await renderStreetMap();
    await settle(null, 6000);
    expect(screen.getByText(DRAWING)).toBeVisible();
  });

  test('once the style has loaded, a failed tile leaves the street map in place', async () => {
    await renderStreetMap();
    await settle(() => getMapView().props.onDidFinishLoadingStyle());
    await settle(() => getMapView().props.onMapLoadingError(), 6000);
    expect(screen.queryByText(DRAWING)).toBeNull();
    expect(getPinLabels()).toEqual(PINS);
  });

  test('a style that fails gives the drawing, with the same pins and card', async () => {
    await renderStreetMap();
    await press(/^2 sellers/);
    await settle(() => getMapView().props.onMapLoadingError());
    expect(screen.getByText(DRAWING)).toBeVisible();
    expect(getPinLabels()).toEqual(PINS);
    expect(screen.getByText('Card of Rice')).toBeVisible();
  });

  test.each([
    ['token', () => (process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '')],
    ['native module', () => (NativeModules.RNMBXModule = null)],
  ])('with no %s it is drawn instead', async (_, takeAway) => {
    takeAway();
    await renderMap();
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(getPinLabels()).toEqual(PINS);
  });

  test('a seller’s pin carries its name', async () => {
    const { title, price, ...seller } = ROWS[1];
    await renderMap([seller]);
    await settle(() => getMapView().props.onMapLoadingError());
    expect(getPinLabels()).toEqual(['Rice House, 3\u00a0km']);
  });
});

describe('the pin picker', () => {
  function Form() {
    const [pin, setPin] = useState(null);
    return (
      <>
        <PinPicker value={pin} onChange={setPin} />
        <Text testID="pin">{JSON.stringify(pin)}</Text>
      </>
    );
  }
  const renderMap = (service) => renderParts(<Form />, { ...positionStandIn, ...service });
  const getPin = () => JSON.parse(screen.getByTestId('pin').props.children);

  test('a press reported as [77.209, 28.614] stores latitude 28.614', async () => {
    await renderMap();
    await settle(() => getMapView().props.onPress({ geometry: { coordinates: [77.209, 28.614] } }));
    expect(getPin()).toEqual({ lat: 28.614, lng: 77.209 });
    expect(screen.getByText(/^Nearest town: New Delhi, .*India/)).toBeVisible();
  });

  test('when tiles fail, my position, a town and pasted coordinates still place it', async () => {
    await renderMap();
    await settle(() => getMapView().props.onMapLoadingError());
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();

    await press('Use my position');
    expect(getPin()).toEqual(IKEJA);
    await type('Coordinates', '51,550249 −0,132918');
    expect(getPin()).toEqual({ lat: 51.550249, lng: -0.132918 });
    await press('Choose a town');
    await type('Search for a town', 'Bangalore');
    await press(/^Bengaluru/);
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('12.9719, 77.5937');
    expect(screen.getByText(/on the centre of Bengaluru/)).toBeVisible();
  });

  test.each(['6FR5J92G+PJ', 'J92G+PJ Ikeja, Lagos'])('the plus code %s places it', async (code) => {
    await renderMap();
    await type('Coordinates', code);
    expect(getPin()).toEqual({ lat: 6.601812, lng: 3.376562 });
  });

  test('ambiguous coordinates take the pin away, say why and stay in the field', async () => {
    await renderMap();
    await press('Use my position');
    await type('Coordinates', '6,60,3');
    expect(getPin()).toBeNull();
    expect(screen.getByText(/commas could be read in two ways/)).toBeVisible();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('6,60,3');
  });

  test('half-typed coordinates are not called wrong until the field is left', async () => {
    await renderMap();
    await type('Coordinates', '6');
    expect(screen.queryByText(/not a latitude/)).toBeNull();
    await settle(() => fireEvent(screen.getByLabelText('Coordinates'), 'blur'));
    expect(screen.getByText(/not a latitude/)).toBeVisible();
  });

  test('a pin far from any town, or from a loose fix, asks to be checked', async () => {
    await renderMap({ locate: async () => ({ fix: { ...IKEJA, accuracyM: 3000 } }) });
    await press('Use my position');
    expect(screen.getByText(/only to within 3 km/)).toBeVisible();
    await type('Coordinates', '0, 0');
    expect(screen.getByText(/^Check the pin.*Takoradi/)).toBeVisible();
    expect(screen.queryByText(/only to within/)).toBeNull();
  });

  test('the last known position never becomes the pin', async () => {
    await renderMap({ locate: () => new Promise(() => {}) });
    await press('Use my position');
    await settle(null, 5000);
    expect(screen.getByText(/taking a while/)).toBeVisible();
    expect(getPin()).toBeNull();
  });
});
