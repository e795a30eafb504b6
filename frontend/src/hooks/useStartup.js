import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { subscribeToConnectivity } from '../services/connectivity';
import { openStore } from '../store';
import { prefetchHome } from '../store/prefetchHome';
import { revokeQueuedTokens } from '../store/tokensToRevokeSlice';
import { withTimeout } from '../utils/withTimeout';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};

// Enough for a fix that the device already holds. A later one would wait behind the first render.
const PREFETCH_TIMEOUT_MS = 150;

preventAutoHideAsync();

/** Tells RTK Query when the device goes back online, which reloads the queries on screen. */
function watchConnectivity(dispatch, { onOnline, onOffline }) {
  let wasOnline = true;
  return subscribeToConnectivity((isOnline) => {
    if (isOnline) dispatch(revokeQueuedTokens());
    if (isOnline !== wasOnline) dispatch(isOnline ? onOnline() : onOffline());
    wasOnline = isOnline;
  });
}

async function prepareStore(services) {
  const store = await openStore(services);
  // A failed prefetch must not leave the splash screen up.
  await withTimeout(store.dispatch(prefetchHome()), PREFETCH_TIMEOUT_MS).catch(console.error);
  return store;
}

/** The store, once it and the fonts are loaded. The splash screen stays up until then. */
export function useStartup({ server, position, billing }) {
  const [store, setStore] = useState(null);
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const isReady = Boolean(store && (fontsLoaded || fontsFailed));

  useEffect(() => {
    prepareStore({ server, position, billing }).then(setStore);
  }, [server, position, billing]);

  useEffect(() => (store ? setupListeners(store.dispatch, watchConnectivity) : undefined), [store]);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return isReady ? store : null;
}
