import { WebView } from 'react-native-webview';
import { cardReader } from './cardReader';
import { DateTimePicker } from './DateTimePicker';
import { getDevelopmentServerUrl } from './developmentServer';
import { fileSharer } from './fileSharer';
import { fileStore } from './fileStore';
import { location } from './location';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';

/** Everything that only a phone can do. Screens reach it through usePlatform(). */
export const platform = {
  defaultServerUrl: __DEV__ ? getDevelopmentServerUrl() : null,
  allowsInsecureServer: __DEV__,
  // The system scales text itself.
  textScale: 1,
  cardReader,
  fileSharer,
  fileStore,
  location,
  photoPicker,
  secureStore,
  DateTimePicker,
  WebView,
};
