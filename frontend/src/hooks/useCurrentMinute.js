import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const listeners = new Set();
let timer;
let appStateSubscription;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const getCurrentDay = () => new Date().setHours(0, 0, 0, 0);

function scheduleTick() {
  clearTimeout(timer);
  timer = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners() {
  scheduleTick();
  for (const listener of listeners) listener();
}

/** Calls `listener` at the start of each minute, until the returned function is called. */
export function subscribeToMinute(listener) {
  if (listeners.size === 0) {
    scheduleTick();
    // Timers are suspended while the app is in the background.
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);
  return function unsubscribe() {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** The timestamp of the current minute's start. All callers re-render from one shared timer. */
export const useCurrentMinute = () => useSyncExternalStore(subscribeToMinute, getCurrentMinute);

/** The timestamp of the local day's start. Callers re-render only when the date changes. */
export const useCurrentDay = () => useSyncExternalStore(subscribeToMinute, getCurrentDay);
