const listeners = new Set();
let isConnected = true;

/** Replaces NetInfo, with `setOnline` as the device. */
export const netInfoMock = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

export function setOnline(isOnline) {
  isConnected = isOnline;
  for (const listener of listeners) listener({ isConnected });
}
