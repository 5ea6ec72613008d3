import Toast from 'react-native-toast-message';
import { announce } from '../Hooks';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Shows and announces message. Anything but a plain success stays longer. */
export const showToast = ({
  message,
  tone = 'success',
  actionLabel,
  onAction,
}) => {
  Toast.show({
    type: 'notice',
    visibilityTime:
      tone === 'success' && !onAction ? SHORT_DURATION_MS : LONG_DURATION_MS,
    props: { message, tone, actionLabel, onAction },
  });
  announce(message);
};

/** Shows an error whose message is written for users, such as that of a failed save. */
export const showErrorToast = error =>
  showToast({ tone: 'danger', message: error.message });
