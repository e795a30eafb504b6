import { pointAt } from '@askaround/common/distance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Linking, Text } from 'react-native';
import { MovedNotice } from '../../src/components/position/MovedNotice';
import { PositionBar } from '../../src/components/position/PositionBar';
import { PositionNeeded } from '../../src/components/position/PositionNeeded';
import { usePosition } from '../../src/hooks/usePosition';
import { usePositionTracking } from '../../src/hooks/usePositionTracking';
import { devicePosition } from '../../src/services/devicePosition';
import { signedOut } from '../../src/store/sessionSlice';
import { press, settle, type } from '../helpers/gestures';
import { renderParts } from './renderParts';

jest.mock('expo-location');

const IKEJA = { lat: 6.6018, lng: 3.3515 };
const TABUA = { lat: 40.3621, lng: -8.0294 };

const reading = ({ lat, lng }, accuracy = 20) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
});

function permit(status, canAskAgain = true) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

/** Makes the position call hang, and returns a way to answer it at last. */
function stall() {
  let answer;
  Location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  return (point) => settle(() => answer(reading(point)));
}

const moveTo = (point, accuracy) =>
  settle(() => Location.watchPositionAsync.mock.lastCall[1](reading(point, accuracy)));

function Buyer() {
  usePositionTracking();
  const position = usePosition();
  return (
    <>
      <PositionBar />
      <MovedNotice />
      {position.status === 'needed' && <PositionNeeded />}
      <Text testID="position">{JSON.stringify(position)}</Text>
    </>
  );
}

const start = () => renderParts(<Buyer />, devicePosition);
const restart = () => screen.unmountAsync().then(start);
const position = () => JSON.parse(screen.getByTestId('position').props.children);

async function chooseTabua() {
  await type('Search for a town', 'tabua');
  await press(/^Tábua/);
}

beforeEach(() => {
  jest.clearAllMocks();
  permit('granted');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(reading(IKEJA));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

test('a granted position is named by its nearest town', async () => {
  await start();
  expect(screen.getByText('Near you, Ikeja')).toBeVisible();
  expect(position()).toEqual({ origin: IKEJA, approximate: false, status: 'ready' });
});

test('zero is a position, and a distant town does not lend it a name', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(reading({ lat: 0, lng: 0 }));
  await start();
  expect(screen.getByText('Near you')).toBeVisible();
  expect(position().origin).toEqual({ lat: 0, lng: 0 });
});

test('a refusal asks for a town, and no restart prompts again', async () => {
  permit('denied');
  await start();
  await restart();
  expect(screen.getByText('Askaround can’t see your position')).toBeVisible();
  await press('Choose a town');
  await chooseTabua();

  await restart();
  expect(screen.getByText('Near Tábua')).toBeVisible();
  expect(position().origin).toEqual(TABUA);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('denied for good leads to the settings, and coming back finds the buyer', async () => {
  permit('denied', false);
  await start();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  permit('granted');
  await settle(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(position().origin).toEqual(IKEJA);
});

test('location that is switched off says so, and can be tried again', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await start();
  expect(screen.getByText('Location is switched off')).toBeVisible();
  await press('Use my position');
  expect(position().origin).toEqual(IKEJA);
});

test('a position call that fails asks for a town', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
  await start();
  expect(screen.getByText('Your device can’t tell where it is')).toBeVisible();
});

test('after 5 s with no answer a town is asked for, and a late answer still counts', async () => {
  const answer = stall();
  await start();
  await settle(null, 4800);
  expect(position().status).toBe('locating');
  await settle(null, 200);
  expect(screen.getByRole('button', { name: 'Choose a town' })).toBeVisible();
  await answer(IKEJA);
  expect(position().origin).toEqual(IKEJA);
});

test('after 5 s the last known position is used, and a late answer is only offered', async () => {
  const answer = stall();
  Location.getLastKnownPositionAsync.mockResolvedValue(reading(IKEJA));
  await start();
  await settle(null, 5000);
  expect(screen.getByText('Last position, Ikeja')).toBeVisible();
  await answer(pointAt(IKEJA, 900, 0));
  expect(screen.getByText('You have moved 900 m.')).toBeVisible();
  expect(position().origin).toEqual(IKEJA);
});

test('a late answer never replaces a town chosen meanwhile', async () => {
  const answer = stall();
  await start();
  await press(/Change where/);
  await press('Use my position');
  await chooseTabua();
  await answer(IKEJA);
  expect(position().origin).toEqual(TABUA);
});

test('moving more than 250 m offers a refresh, and only the tap moves the origin', async () => {
  await start();
  await moveTo(pointAt(IKEJA, 250, 90));
  expect(screen.queryByText('Refresh')).toBeNull();
  await moveTo(pointAt(IKEJA, 251, 90));
  expect(position().origin).toEqual(IKEJA);
  await press('Refresh');
  expect(position().origin).toEqual(pointAt(IKEJA, 251, 90));
  expect(screen.queryByText('Refresh')).toBeNull();
});

test('a position good to 3 km is approximate, and its wandering is not a move', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(reading(IKEJA, 3000));
  await start();
  await moveTo(pointAt(IKEJA, 1500, 0), 3000);
  expect(screen.getByText('Approximate, Ikeja')).toBeVisible();
  expect(position().approximate).toBe(true);

  await moveTo(pointAt(IKEJA, 1500, 0), 15);
  expect(screen.getByText('A more precise position is ready.')).toBeVisible();
  await press('Refresh');
  expect(position().approximate).toBe(false);
});

test('the origin outlasts a restart elsewhere, but not signing out', async () => {
  await start();
  Location.getCurrentPositionAsync.mockResolvedValue(reading(pointAt(IKEJA, 8000, 180)));
  const store = await restart();
  expect(position().origin).toEqual(IKEJA);
  expect(screen.getByText('You have moved 8 km.')).toBeVisible();

  await settle(() => store.dispatch(signedOut()));
  const saved = JSON.parse(await AsyncStorage.getItem('position'));
  expect(saved).toMatchObject({ origin: null, newerFix: null });
});
