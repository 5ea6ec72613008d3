import { useWindow } from '../Context';

import { useTextScale } from './accessibility';

/** The window's width divided by the text scale: how much text fits across, in points at the default size. */
export const useTextWidth = () => useWindow().width / useTextScale();
