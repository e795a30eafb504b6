import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;

// One interval for all rows. A timeout for each would fire late after the device has slept.
const listeners = new Set();
let interval;

function subscribeToClock(listener) {
  if (listeners.size === 0) {
    interval = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(interval);
  };
}

/** Whether the ISO time `deadline` has passed, or false without one. Re-renders when it passes. */
export const useHasPassed = (deadline) =>
  useSyncExternalStore(subscribeToClock, () => Date.parse(deadline) <= Date.now());

/** The minutes until the ISO time `deadline`, rounded up, or 0 after it. Re-renders each minute. */
export const useMinutesLeft = (deadline) =>
  useSyncExternalStore(subscribeToClock, () =>
    deadline ? Math.max(0, Math.ceil((Date.parse(deadline) - Date.now()) / MINUTE_MS)) : 0,
  );
