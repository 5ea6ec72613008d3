import { useWindow } from '../Context';

const NARROW_WIDTH = 360;

/** Returns true on the smallest phones. */
export const useIsNarrow = () => useWindow().width < NARROW_WIDTH;
