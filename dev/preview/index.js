import { AppRegistry } from 'react-native';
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

// Example: /?textScale=2&insetTop=47&insetBottom=34&card=decline
const query = new URLSearchParams(window.location.search);

setSafeAreaInsets({
  top: Number(query.get('insetTop')),
  bottom: Number(query.get('insetBottom')),
});

const platform = {
  defaultServerUrl: window.location.origin,
  allowsInsecureServer: true,
  textScale: Number(query.get('textScale') ?? 1),
  cardReader: createCardReader(query.get('card')),
  fileSharer,
  fileStore,
  location,
  photoPicker,
  secureStore,
  DateTimePicker,
  WebView,
};

const PreviewApp = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => PreviewApp);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
