import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

// Long enough for Home's own rows, or the transition back to Home, to be drawn first.
export const PRELOAD_DELAY_MS = 600;

/** Keeps a hidden Results screen mounted while Home is open, so that a tap only has to fill it. */
export function useResultsPreload() {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.preload('Results'), PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
