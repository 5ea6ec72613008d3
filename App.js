import { useEffect, useState } from 'react';
import AppProviders from './src/AppProviders';
import { createAppStore } from './src/createAppStore';
import { startApp } from './src/Redux/startApp';
import RootNavigator from './src/RootNavigator';

/** platform holds the device adapters; see src/Native/platform.js. */
const App = ({ platform }) => {
  const [store] = useState(() => createAppStore(platform));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <AppProviders platform={platform} store={store}>
      <RootNavigator />
    </AppProviders>
  );
};

export default App;
