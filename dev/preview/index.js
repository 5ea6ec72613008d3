import { useMemo, useSyncExternalStore } from 'react';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createCardReader } from './standIns/cardReader';
import { DateTimePicker } from './standIns/DateTimePicker';
import { fileSharer } from './standIns/fileSharer';
import { fileStore } from './standIns/fileStore';
import { location } from './standIns/location';
import { photoPicker } from './standIns/photoPicker';
import { setSafeAreaInsets } from './standIns/safeArea';
import { secureStore } from './standIns/secureStore';
import { WebView } from './standIns/WebView';

// Example: /preview/?textScale=2&insetTop=47&insetBottom=34&card=decline
const getParameter = name =>
  new URLSearchParams(window.location.search).get(name);

// As on a phone, a screen that is covered or in another tab is hidden and takes no focus.
enableScreens();

setSafeAreaInsets({
  top: Number(getParameter('insetTop')),
  bottom: Number(getParameter('insetBottom')),
});

const standIns = {
  defaultServerUrl: window.location.origin,
  allowsInsecureServer: true,
  cardReader: createCardReader(getParameter('card')),
  fileSharer,
  fileStore,
  location,
  photoPicker,
  secureStore,
  DateTimePicker,
  WebView,
};

const getTextScale = () => Number(getParameter('textScale') ?? 1);

const subscribeToHistory = onChange => {
  window.addEventListener('popstate', onChange);
  return () => window.removeEventListener('popstate', onChange);
};

// The text scale follows the URL without a reload, as the system text size does.
const PreviewApp = () => {
  const textScale = useSyncExternalStore(subscribeToHistory, getTextScale);
  const platform = useMemo(() => ({ ...standIns, textScale }), [textScale]);
  return <App platform={platform} />;
};

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
