import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Replaces the current screen with the screen `name`. */
export function Redirect({ name, params }) {
  const navigation = useNavigation();
  const replaceScreen = useEffectEvent(() => navigation.replace(name, params));
  useEffect(() => {
    replaceScreen();
  }, []);
  return null;
}
