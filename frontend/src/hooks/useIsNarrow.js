import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether this is one of the smallest phones, where some parts shrink to fit. */
export const useIsNarrow = () => useWindowDimensions().width < NARROW_WIDTH;
