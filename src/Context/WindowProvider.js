import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const WindowContext = createContext(null);

/** Subscribes to the window's dimensions once, in place of every icon and row that reads them. */
export const WindowProvider = ({ children }) => (
  <WindowContext value={useWindowDimensions()}>{children}</WindowContext>
);

/** Returns {width, height, fontScale}. */
export const useWindow = () => useContext(WindowContext);
