import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

/** Whether the caller is in a tab. `useNavigation` would re-render it as a preloaded screen opens. */
export const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;
