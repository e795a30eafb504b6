import { configure, useNetInfo } from '@react-native-community/netinfo';

// Left on, NetInfo would keep calling a Google address to test the connection.
configure({ reachabilityShouldRun: () => false });

export const useOnline = () => useNetInfo().isConnected !== false;
