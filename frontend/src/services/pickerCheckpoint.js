// Android may end the app while the camera or library is open. A checkpoint records which screen
// was waiting for the photo and what had been typed there: `{userId, route, pickerId, state}`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const STORAGE_KEY = 'pickerCheckpoint';
const MAX_AGE_MS = 30 * 60_000;

export const clearCheckpoint = () => AsyncStorage.removeItem(STORAGE_KEY).catch(console.error);

/** Keeps `checkpoint` in storage for as long as `openPicker` is pending. */
export async function withCheckpoint(checkpoint, openPicker) {
  if (Platform.OS !== 'android') return openPicker();
  const json = JSON.stringify({ ...checkpoint, savedAt: Date.now() });
  await AsyncStorage.setItem(STORAGE_KEY, json).catch(console.error);
  return openPicker().finally(clearCheckpoint);
}

/** The checkpoint that an earlier run left for `userId`, or null. */
export async function readCheckpoint(userId) {
  if (Platform.OS !== 'android') return null;
  const checkpoint = await AsyncStorage.getItem(STORAGE_KEY)
    .then(JSON.parse)
    .catch(() => null);
  if (!checkpoint) return null;
  if (checkpoint.userId === userId && Date.now() - checkpoint.savedAt < MAX_AGE_MS) {
    return checkpoint;
  }
  await clearCheckpoint();
  return null;
}
