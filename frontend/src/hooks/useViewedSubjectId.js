import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getRouteSubjectId } from '../utils/notificationRoutes';

/**
 * The id of the notification subject on screen, or undefined while the app is in the background.
 * Must be called outside any navigator, where `useNavigation` returns the container.
 */
export function useViewedSubjectId() {
  const container = useNavigation();
  const subscribe = useCallback(
    (listener) => {
      const removeRouteListener = container.addListener('state', listener);
      const appStateSubscription = AppState.addEventListener('change', listener);
      return () => {
        removeRouteListener();
        appStateSubscription.remove();
      };
    },
    [container],
  );
  return useSyncExternalStore(subscribe, () =>
    AppState.currentState === 'background'
      ? undefined
      : getRouteSubjectId(container.getCurrentRoute()),
  );
}
