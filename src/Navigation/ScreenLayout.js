import { useMemo } from 'react';
import { Provider as StoreProvider, useStore } from 'react-redux';
import { createDeferredStore } from './createDeferredStore';

const ScreenLayout = ({ navigation, children }) => {
  const store = useStore();
  const screenStore = useMemo(
    () => createDeferredStore(store, navigation),
    [navigation, store],
  );

  return <StoreProvider store={screenStore}>{children}</StoreProvider>;
};

/** The `screenLayout` of every navigator. */
export const renderScreenLayout = props => <ScreenLayout {...props} />;
