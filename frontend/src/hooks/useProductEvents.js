import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {
  clearProductEvents,
  flushProductEvents,
  queueProductEvent,
} from '../services/productEvents';

const FLUSH_INTERVAL_MS = 5000;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 250 };

/** Records what the buyer sees and opens. A screen that another one covers records nothing. */
export function useProductEvents() {
  const navigation = useNavigation();
  // A preloaded screen gets a new `navigation` when it opens, and FlatList rejects a new callback.
  const isFocused = useLatestCallback(navigation.isFocused);
  return useMemo(() => {
    const createRecorder = (kind) => (productId) => {
      if (isFocused()) queueProductEvent({ productId, kind });
    };
    return { recordImpression: createRecorder('impression'), recordOpen: createRecorder('open') };
  }, [isFocused]);
}

/** List props that record an impression for each product row that stays on screen. */
export function useImpressionTracking() {
  const { recordImpression } = useProductEvents();
  return useMemo(
    () => ({
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged({ changed }) {
        for (const { item, isViewable } of changed) {
          // Seller rows and headings have no price.
          if (isViewable && item.price !== undefined) recordImpression(item.id);
        }
      },
    }),
    [recordImpression],
  );
}

/** Sends recorded events on a timer, and when the app leaves the foreground. Drops them at sign-out. */
export function useProductEventDelivery() {
  const dispatch = useDispatch();
  useEffect(() => {
    let isSending = false;
    async function sendBatch() {
      if (isSending) return;
      isSending = true;
      await flushProductEvents(dispatch);
      isSending = false;
    }
    const timer = setInterval(sendBatch, FLUSH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', sendBatch);
    return () => {
      clearInterval(timer);
      subscription.remove();
      clearProductEvents();
    };
  }, [dispatch]);
}
