import { pointAt } from '@askaround/common/distance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { useState } from 'react';
import { AppState, Button, Linking, Platform, Text } from 'react-native';
import { MovedNotice } from '../../src/components/position/MovedNotice';
import { PositionBar } from '../../src/components/position/PositionBar';
import { PositionNeeded } from '../../src/components/position/PositionNeeded';
import { usePosition } from '../../src/hooks/usePosition';
import { usePositionTracking } from '../../src/hooks/usePositionTracking';
import { devicePosition } from '../../src/services/devicePosition';
import { mapAreaChosen, pinChosen } from '../../src/store/positionSlice';
import { signedOut } from '../../src/store/sessionSlice';
import { press, settle, type } from '../helpers/gestures';
import { renderParts } from './renderParts';

jest.mock('expo-location');

const IKEJA = { lat: 6.6018, lng: 3.3515 };
const ABUJA = { lat: 9.0579, lng: 7.4951 };
const TABUA = { lat: 40.3621, lng: -8.0294 };

const toLocation = ({ lat, lng }, accuracy = 20) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
});

function setPermission(status, canAskAgain = true) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
}

/** Makes the position call hang, and returns a way to answer it at last. */
function deferPosition() {
  let resolvePosition;
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  return (point) => settle(() => resolvePosition(toLocation(point)));
}

const moveTo = (point, accuracy) =>
  settle(() => Location.watchPositionAsync.mock.lastCall[1](toLocation(point, accuracy)));

function Buyer() {
  usePositionTracking();
  const [searchCount, setSearchCount] = useState(0);
  const position = usePosition(searchCount);
  return (
    <>
      <PositionBar />
      <MovedNotice position={position} />
      <Button title="New search" onPress={() => setSearchCount(searchCount + 1)} />
      {position.status === 'needed' && <PositionNeeded />}
      <Text testID="position">{JSON.stringify(position)}</Text>
    </>
  );
}

async function startApp() {
  const store = await renderParts(<Buyer />, devicePosition);
  await waitForPlaceName();
  return store;
}

async function waitForPlaceName() {
  await settle(null, 500);
  await settle();
}

const setAppState = (state) => settle(() => AppState.addEventListener.mock.lastCall[1](state));
const restartApp = () => screen.unmountAsync().then(startApp);
const getPosition = () => JSON.parse(screen.getByTestId('position').props.children);

async function chooseTabua() {
  await type('Search for a town', 'tabua');
  await press(/^Tábua/);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('granted');
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(IKEJA));
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

test('a granted position is named by its nearest town', async () => {
  await startApp();
  expect(screen.getByText('Near you, Ikeja')).toBeVisible();
  expect(getPosition()).toEqual({ origin: IKEJA, approximate: false, status: 'ready' });
});

test('zero is a position, and a distant town does not lend it a name', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation({ lat: 0, lng: 0 }));
  await startApp();
  expect(screen.getByText('Near you')).toBeVisible();
  expect(getPosition().origin).toEqual({ lat: 0, lng: 0 });
});

test('a refusal asks for a town, and no restart prompts again', async () => {
  setPermission('denied');
  await startApp();
  await restartApp();
  expect(screen.getByText('Askaround can’t see your position')).toBeVisible();
  await press('Choose a town');
  await chooseTabua();

  await restartApp();
  expect(screen.getByText('Near Tábua')).toBeVisible();
  expect(getPosition().origin).toEqual(TABUA);
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('denied for good leads to the settings, and coming back finds the buyer', async () => {
  setPermission('denied', false);
  await startApp();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  setPermission('granted');
  await setAppState('active');
  expect(getPosition().origin).toEqual(IKEJA);
});

test('location that is switched off says so, and can be tried again', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await startApp();
  expect(screen.getByText('Location is switched off')).toBeVisible();
  await press('Use my position');
  expect(getPosition().origin).toEqual(IKEJA);
});

test('a position call that fails asks for a town', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No provider'));
  await startApp();
  expect(screen.getByText('Your device can’t tell where it is')).toBeVisible();
});

test('after 5 s with no answer a town is asked for, and a late answer still counts', async () => {
  const resolvePosition = deferPosition();
  await startApp();
  await settle(null, 4000);
  expect(getPosition().status).toBe('locating');
  await settle(null, 500);
  expect(screen.getByRole('button', { name: 'Choose a town' })).toBeVisible();
  await resolvePosition(IKEJA);
  expect(getPosition().origin).toEqual(IKEJA);
});

test('after 5 s the last known position is used, until the fresh one arrives', async () => {
  const resolvePosition = deferPosition();
  Location.getLastKnownPositionAsync.mockImplementation(async (limits) =>
    limits ? null : toLocation(ABUJA),
  );
  await startApp();
  await settle(null, 5000);
  await waitForPlaceName();
  expect(screen.getByText('Last position, Abuja')).toBeVisible();
  await resolvePosition(IKEJA);
  expect(getPosition().origin).toEqual(IKEJA);
});

test('a start takes a fix from the last 30 s without waiting for a new one', async () => {
  deferPosition();
  Location.getLastKnownPositionAsync.mockResolvedValue(toLocation(IKEJA));
  await startApp();
  expect(Location.getLastKnownPositionAsync.mock.lastCall[0].maxAge).toBe(30_000);
  expect(screen.getByText('Near you, Ikeja')).toBeVisible();
});

test('the largest towns nearby are suggested until something is typed', async () => {
  await startApp();
  await press(/Change where/);
  expect(screen.getByRole('button', { name: /^Ikeja/ })).toBeVisible();
  await type('Search for a town', 'tabua');
  expect(screen.queryByRole('button', { name: /^Ikeja/ })).toBeNull();
  expect(screen.queryByText('Suggested towns')).toBeNull();
});

test('punctuation alone keeps the suggested towns', async () => {
  await startApp();
  await press(/Change where/);
  await type('Search for a town', ' , ');
  expect(screen.getByText('Suggested towns')).toBeVisible();
});

test('the keyboard’s search key picks the only matching town', async () => {
  await startApp();
  await press(/Change where/);
  await type('Search for a town', 'ouagadougou');
  await settle(() => fireEvent(screen.getByLabelText('Search for a town'), 'submitEditing'));
  expect(screen.getByText('Near Ouagadougou')).toBeVisible();
});

test('a late answer never replaces a town chosen meanwhile', async () => {
  const resolvePosition = deferPosition();
  await startApp();
  await press(/Change where/);
  await press('Use my position');
  await chooseTabua();
  await resolvePosition(IKEJA);
  expect(getPosition().origin).toEqual(TABUA);
});

test('moving more than 250 m offers a refresh, and only the tap moves the origin', async () => {
  await startApp();
  await moveTo(pointAt(IKEJA, 250, 90));
  expect(screen.queryByText('Refresh')).toBeNull();
  await moveTo(pointAt(IKEJA, 251, 90));
  expect(getPosition().origin).toEqual(IKEJA);
  await press('Refresh');
  expect(getPosition().origin).toEqual(pointAt(IKEJA, 251, 90));
  expect(screen.queryByText('Refresh')).toBeNull();
});

test('a position good to 3 km is approximate, and its wandering is not a move', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(IKEJA, 3000));
  await startApp();
  await moveTo(pointAt(IKEJA, 1500, 0), 3000);
  expect(screen.getByText('Approximate, Ikeja')).toBeVisible();
  expect(getPosition().approximate).toBe(true);

  await moveTo(pointAt(IKEJA, 1500, 0), 15);
  expect(screen.getByText('A more precise position is ready.')).toBeVisible();
  await press('Refresh');
  expect(getPosition().approximate).toBe(false);
});

test('a new search measures from where the buyer is now', async () => {
  await startApp();
  await moveTo(ABUJA);
  await press(/New search/i);
  expect(getPosition().origin).toEqual(ABUJA);
  expect(screen.queryByText('Refresh')).toBeNull();
});

test('a restart elsewhere uses the fresh position', async () => {
  await startApp();
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(ABUJA));
  await restartApp();
  expect(getPosition().origin).toEqual(ABUJA);
  expect(screen.getByText('Near you, Abuja')).toBeVisible();
});

test('a restart measures from the previous run’s position only once the device is slow', async () => {
  await startApp();
  deferPosition();
  await restartApp();
  expect(getPosition().origin).toBeNull();
  await settle(null, 5000);
  expect(screen.getByText('Last position, Ikeja')).toBeVisible();
});

test('the origin’s name outlasts a restart, so the town list need not load', async () => {
  await startApp();
  deferPosition();
  const store = await restartApp();
  expect(store.getState().position.namedPlace).toEqual({ point: IKEJA, name: 'Ikeja' });
});

test.each([
  [1, 'keeps its origin', IKEJA],
  [11, 'takes the fresh position', ABUJA],
])('after %i min in the background, a list %s', async (minutes, _, expected) => {
  await startApp();
  await setAppState('background');
  await settle(null, minutes * 60_000);
  Location.getCurrentPositionAsync.mockResolvedValue(toLocation(ABUJA));
  await setAppState('active');
  expect(getPosition().origin).toEqual(expected);
});

test.each([
  ['a chosen town stays', 'Abuja', ABUJA],
  ['a device position is replaced', null, IKEJA],
])('from the storage of release 1.0.0, %s', async (_, town, expected) => {
  const stored = { origin: ABUJA, town, accuracyM: 0, problem: null, newerFix: null };
  await AsyncStorage.setItem('position', JSON.stringify(stored));
  await startApp();
  expect(getPosition().origin).toEqual(expected);
});

test.each([
  ['a dropped pin stays', pinChosen, ABUJA],
  ['a searched map area gives way to the device', mapAreaChosen, IKEJA],
])('after a restart, %s', async (_, createAction, expected) => {
  const store = await startApp();
  await settle(() => store.dispatch(createAction(ABUJA)));
  expect(getPosition().origin).toEqual(ABUJA);
  await restartApp();
  expect(getPosition().origin).toEqual(expected);
});

test('signing out forgets the position', async () => {
  const store = await startApp();
  await settle(() => store.dispatch(signedOut()));
  expect(await AsyncStorage.getItem('position')).not.toContain(String(IKEJA.lat));
});

describe('with location switched off', () => {
  beforeEach(() => Location.hasServicesEnabledAsync.mockResolvedValue(false));

  test('starting opens no system dialog', async () => {
    await startApp();
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  test('"Use my position" opens the turn-on dialog, which only Android has', async () => {
    await startApp();
    await press('Use my position');
    const dialogCalls = Location.getCurrentPositionAsync.mock.calls.filter(
      ([options]) => options.mayShowUserSettingsDialog,
    );
    expect(dialogCalls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
    expect(getPosition().origin).toEqual(Platform.OS === 'android' ? IKEJA : null);
  });

  test('declining that dialog still says that location is off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
    await startApp();
    await press('Use my position');
    expect(screen.getByText('Location is switched off')).toBeVisible();
  });
});
