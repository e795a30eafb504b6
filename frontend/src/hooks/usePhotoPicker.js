import { useRoute } from '@react-navigation/native';
import { getPendingResultAsync } from 'expo-image-picker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { selectPhoto } from '../services/photos';
import { clearCheckpoint, readCheckpoint, withCheckpoint } from '../services/pickerCheckpoint';
import { useToast } from './usePrompts';
import { useMe } from './useSession';

/**
 * Returns `pick('camera' | 'library')`, which calls `onPicked(asset)` with the full-size photo.
 *
 * If Android ends the app meanwhile, the next run reopens this screen, calls `restoreState` with
 * what `getState()` returned, and then calls `onPicked`. `pickerId` tells a screen's pickers apart.
 */
export function usePhotoPicker(onPicked, { pickerId = 'photo', getState, restoreState } = {}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { name, params } = useRoute();
  const userId = useMe().id;
  const route = { name, params };

  const recover = useEffectEvent(async (checkpoint) => {
    const isSameRoute = JSON.stringify(checkpoint.route) === JSON.stringify(route);
    if (!isSameRoute || checkpoint.pickerId !== pickerId) return;
    restoreState?.(checkpoint.state);
    await clearCheckpoint();
    const result = await getPendingResultAsync().catch(() => null);
    if (result?.assets) onPicked(result.assets[0]);
  });

  useEffect(() => {
    readCheckpoint(userId).then((checkpoint) => checkpoint && recover(checkpoint));
  }, [userId]);

  return async function pick(source) {
    const checkpoint = { userId, route, pickerId, state: getState?.() };
    const { asset, problem } = await withCheckpoint(checkpoint, () => selectPhoto(source));
    if (problem) toast(t(`common.photos.${problem}`));
    if (asset) onPicked(asset);
  };
}
