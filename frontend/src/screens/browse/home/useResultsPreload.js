import { getCurrencyInfo } from '@askaround/common/money';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

// Long enough for Home's own rows, or the transition back to Home, to be drawn first.
export const PRELOAD_DELAY_MS = 600;

/** Keeps a hidden Results screen mounted while Home is open, so that a tap only has to fill it. */
export function useResultsPreload() {
  const navigation = useNavigation();
  const currency = useSelector(({ session }) => session.user?.currency);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        navigation.preload('Results');
        // Fills its cache, which the first row with a price would otherwise wait for.
        if (currency) getCurrencyInfo(currency);
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, currency]),
  );
}
