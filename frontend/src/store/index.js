import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from '../services/api';
import { getDeviceLanguage } from '../services/deviceLanguage';
import { setLanguage } from '../services/i18n';
import { chatCacheSlice, searchCacheSlice } from './offlineCacheSlices';
import { outboxPhotoCleanup } from './outboxPhotoCleanup';
import { outboxSlice } from './outboxSlice';
import { createPersistenceMiddleware, loadState } from './persistence';
import { positionRestored, positionSlice } from './positionSlice';
import { preferencesSlice } from './preferencesSlice';
import { createQueryRefreshMiddleware } from './queryRefresh';
import { searchHistorySlice } from './searchHistorySlice';
import { sessionSlice } from './sessionSlice';
import { signInSlice } from './signInSlice';
import { tokensToRevokeSlice } from './tokensToRevokeSlice';
import { unconfirmedWritesSlice } from './unconfirmedWritesSlice';

// Each of these is kept in AsyncStorage under its name, and so survives a restart.
const SLICES = [
  tokensToRevokeSlice,
  sessionSlice,
  signInSlice,
  unconfirmedWritesSlice,
  preferencesSlice,
  positionSlice,
  searchHistorySlice,
  searchCacheSlice,
  chatCacheSlice,
  outboxSlice,
];

// When a stored shape changes incompatibly, append `(state) => changedSlices`. Each migration must be
// idempotent, since the app can close before the new version is stored.
const MIGRATIONS = [];

function applyLanguage(store) {
  setLanguage(store.getState().preferences.language ?? getDeviceLanguage());
}

export async function openStore(services) {
  // `activeWrites` holds the write in flight for each subject (see services/writes.js).
  const extraArgument = { ...services, activeWrites: new Map() };
  const store = configureStore({
    reducer: combineSlices(api, ...SLICES),
    preloadedState: await loadState(SLICES, MIGRATIONS),
    // By default a reply waits for the next frame before anything is drawn from it.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    middleware: (defaults) =>
      // The two checks walk every loaded row on every action.
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        createQueryRefreshMiddleware(extraArgument),
        createPersistenceMiddleware(SLICES),
        outboxPhotoCleanup,
      ),
  });
  store.dispatch(positionRestored());
  applyLanguage(store);
  store.subscribe(() => applyLanguage(store));
  return store;
}
