import { callPhone, sendText } from '../../Utils/links';

/** Returns the Call and Text actions for ActionTiles, disabled when phone is empty. */
export const buildPhoneActions = phone => [
  {
    icon: 'phone-outline',
    label: 'Call',
    disabled: !phone,
    onPress: () => callPhone(phone),
  },
  {
    icon: 'message-text-outline',
    label: 'Text',
    disabled: !phone,
    onPress: () => sendText(phone),
  },
];
