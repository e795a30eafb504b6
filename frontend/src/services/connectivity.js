import { addEventListener, configure } from '@react-native-community/netinfo';

// Otherwise NetInfo polls a Google address to test the connection.
configure({ reachabilityShouldRun: () => false });

let isOnline = true;

export const getIsOnline = () => isOnline;

/** Calls `listener(isOnline)` now and at each network change. Returns the unsubscribe function. */
export const subscribeToConnectivity = (listener) =>
  addEventListener(({ isConnected }) => {
    isOnline = isConnected !== false;
    listener(isOnline);
  });
