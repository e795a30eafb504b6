import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { readCheckpoint } from '../services/pickerCheckpoint';
import { useMe } from './useSession';

/** Reopens the screen that was waiting for a photo when Android ended the app. */
export function usePhotoRecovery() {
  const navigation = useNavigation();
  const userId = useMe().id;
  useEffect(() => {
    readCheckpoint(userId).then((checkpoint) => {
      if (checkpoint) navigation.navigate(checkpoint.route.name, checkpoint.route.params);
    });
  }, [navigation, userId]);
}
