import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Returns true on the smallest phones. */
export const useIsNarrow = () => useWindowDimensions().width < NARROW_WIDTH;
