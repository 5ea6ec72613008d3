import { createContext } from 'react';

/** The element that every Screen shows below its header, or null. */
export const ScreenBannerContext = createContext(null);
