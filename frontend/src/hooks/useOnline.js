import { useSyncExternalStore } from 'react';
import { getIsOnline, subscribeToConnectivity } from '../services/connectivity';

export const useOnline = () => useSyncExternalStore(subscribeToConnectivity, getIsOnline);
