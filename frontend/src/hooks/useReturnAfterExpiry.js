import { useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';

const FIRST_TABS = ['Home', 'Demand'];

/** Reopens the screens that were open when a session expired, once the same user signs in again. */
export function useReturnAfterExpiry(navigationRef) {
  const store = useStore();
  const userId = useSelector((state) => state.session.user?.id);
  const interrupted = useRef(null);

  // A store listener runs before React replaces the screens with Sign in.
  useEffect(
    () =>
      store.subscribe(() => {
        const { expired } = store.getState().session;
        if (!expired || !userId || !navigationRef.isReady()) return;
        interrupted.current ??= { userId, state: navigationRef.getRootState() };
      }),
    [store, navigationRef, userId],
  );

  useEffect(() => {
    if (!userId || !interrupted.current) return;
    const { userId: interruptedUserId, state } = interrupted.current;
    interrupted.current = null;
    const hasOpenedLaterLink = !FIRST_TABS.includes(navigationRef.getCurrentRoute().name);
    if (userId === interruptedUserId && !hasOpenedLaterLink) navigationRef.resetRoot(state);
  }, [navigationRef, userId]);
}
