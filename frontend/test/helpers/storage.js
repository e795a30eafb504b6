import AsyncStorage from '@react-native-async-storage/async-storage';
import { SAVE_DELAY_MS } from '../../src/hooks/useOfflineCache';
import { settle } from './gestures';

/** The stored state of a slice, once pending saves have run. */
export async function readStoredSlice(sliceName) {
  await settle(undefined, SAVE_DELAY_MS);
  return JSON.parse(await AsyncStorage.getItem(sliceName));
}
