import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { platform } from './src/Native/platform';

const PhoneApp = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
