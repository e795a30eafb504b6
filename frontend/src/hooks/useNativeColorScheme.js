import { useEffect } from 'react';
import { Appearance } from 'react-native';

/** Applies the theme preference to native UI: keyboards, dialogs and scroll indicators. */
export function useNativeColorScheme(themePreference) {
  useEffect(() => {
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);
}
