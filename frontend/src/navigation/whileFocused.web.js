import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

function Scene({ children }) {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return <View style={{ flex: 1, visibility }}>{children}</View>;
}

/** Takes a covered screen out of the keyboard's reach while its lists keep their scroll position. */
export const whileFocused = ({ children }) => <Scene>{children}</Scene>;
