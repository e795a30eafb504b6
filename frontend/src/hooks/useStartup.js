import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openStore } from '../store';

const FONTS = {
  Montserrat_500Medium,
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...Ionicons.font,
};

preventAutoHideAsync();

/** The store, once it and the fonts are loaded. The splash screen stays up until then. */
export function useStartup({ server, position, billing }) {
  const [store, setStore] = useState(null);
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const isReady = Boolean(store && (fontsLoaded || fontsFailed));

  useEffect(() => {
    openStore({ server, position, billing }).then(setStore);
  }, [server, position, billing]);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return isReady ? store : null;
}
