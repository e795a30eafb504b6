import AsyncStorage from '@react-native-async-storage/async-storage';
import omit from 'lodash/omit';
import { openStore } from '../../src/store';
import { loadState } from '../../src/store/persistence';
import { preferencesSlice } from '../../src/store/preferencesSlice';

const RELEASE_1_STATE = {
  session: { token: 'token', user: { id: 'me', name: 'Ada' }, businessId: 'b1' },
  preferences: { theme: 'dark', language: 'fr' },
  position: {
    origin: { lat: 6.6, lng: 3.3 },
    town: 'Ikeja',
    accuracyM: 0,
    problem: null,
    newerFix: null,
  },
  searchHistory: { recent: ['rice'] },
  searchCache: [{ key: '{}', data: { pages: [] }, pinned: true, jsonLength: 50 }],
  chatCache: [{ key: 'c1', data: { messages: [] }, pinned: false, jsonLength: 50 }],
  outbox: {
    me: {
      queue: [{ senderId: 'me', conversationId: 'c1', clientId: 'm1', body: 'Hello' }],
      drafts: { c1: { body: 'Is it' } },
    },
  },
};

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(RELEASE_1_STATE).map(([key, value]) => [key, JSON.stringify(value)]),
  );
});

const loadAppState = async () => (await openStore({})).getState();

test('everything that release 1.0.0 stored is kept', async () => {
  expect(await loadAppState()).toMatchObject(RELEASE_1_STATE);
});

test.each([
  ...Object.keys(RELEASE_1_STATE).flatMap((key) =>
    ['{"cut', 'null', '7'].map((json) => [key, json]),
  ),
  ['session', '{"token":"token","user":null}'],
  ['preferences', '{"language":"xx"}'],
  ['position', '{"origin":{"lat":"north"}}'],
  ['searchHistory', '{"recent":{}}'],
  ['searchCache', '[null]'],
  ['chatCache', '{}'],
  ['outbox', '{"me":{"queue":7}}'],
])('only %s is discarded when it holds %s', async (key, json) => {
  await AsyncStorage.setItem(key, json);
  expect(await loadAppState()).toMatchObject(omit(RELEASE_1_STATE, key));
  expect(await AsyncStorage.getItem(key)).not.toBe(json);
});

test('a value that the device fails to read does not affect the others', async () => {
  const getItem = AsyncStorage.getItem.getMockImplementation();
  const failForCache = (key) =>
    key === 'chatCache' ? Promise.reject(new Error('Row too big')) : getItem(key);
  await AsyncStorage.getItem.withImplementation(failForCache, async () => {
    expect(await loadAppState()).toMatchObject({ ...RELEASE_1_STATE, chatCache: [] });
  });
});

test('each migration runs once, in order', async () => {
  const [first, second] = ['1', '2'].map((suffix) => ({ preferences }) => ({
    preferences: { ...preferences, theme: preferences.theme + suffix },
  }));
  await loadState([preferencesSlice], [first]);
  const { preferences } = await loadState([preferencesSlice], [first, second]);
  expect(preferences.theme).toBe('dark12');
});
