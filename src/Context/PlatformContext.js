import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the device adapters that the entry point passed to App. */
export const usePlatform = () => useContext(PlatformContext);
