import Clipboard from '@react-native-clipboard/clipboard';
import { showToast } from '../Control/toast';

export const copyText = text => {
  Clipboard.setString(text);
  showToast({ message: 'Copied.' });
};
