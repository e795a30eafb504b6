import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { i18n } from '../services/i18n';
import { chatCacheSlice, searchCacheSlice } from './offlineCacheSlices';
import { outboxSlice } from './outboxSlice';
import { positionSlice } from './positionSlice';
import { preferencesSlice } from './preferencesSlice';
import { searchHistorySlice } from './searchHistorySlice';
import { sessionSlice, signedOut } from './sessionSlice';

// Each of these is kept in AsyncStorage under its name, and so survives a restart.
const SLICES = [
  sessionSlice,
  preferencesSlice,
  positionSlice,
  searchHistorySlice,
  searchCacheSlice,
  chatCacheSlice,
  outboxSlice,
];
const NAMES = SLICES.map((slice) => slice.name);

const saveChanges = (store) => (next) => (action) => {
  const before = store.getState();
  const result = next(action);
  const after = store.getState();
  for (const name of NAMES) {
    if (after[name] !== before[name]) {
      AsyncStorage.setItem(name, JSON.stringify(after[name])).catch(console.error);
    }
  }
  return result;
};

const forgetRepliesAtSignOut = (store) => (next) => (action) => {
  const result = next(action);
  if (signedOut.match(action)) store.dispatch(api.util.resetApiState());
  return result;
};

function followLanguage(store) {
  const { language } = store.getState().preferences;
  if (language && language !== i18n.language) i18n.changeLanguage(language);
}

export async function openStore(services) {
  const saved = (await AsyncStorage.multiGet(NAMES)).filter(([, json]) => json);
  const store = configureStore({
    reducer: combineSlices(api, ...SLICES),
    preloadedState: Object.fromEntries(saved.map(([name, json]) => [name, JSON.parse(json)])),
    // By default a reply waits for the next frame before anything is drawn from it.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    middleware: (defaults) =>
      // The two checks walk every loaded row on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, saveChanges, forgetRepliesAtSignOut),
  });
  followLanguage(store);
  store.subscribe(() => followLanguage(store));
  return store;
}
