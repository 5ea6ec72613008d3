import { Linking, Platform } from 'react-native';
import { showToast } from '../Control/toast';
import { hasCoordinates } from '../Core/distance';

/** Opens url in another app, and shows failureMessage when none handles it. */
const openLink = async (url, failureMessage) => {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ tone: 'danger', message: failureMessage });
  }
};

export const openWebPage = url =>
  openLink(url, 'No browser is installed on this device.');

// Digits of an extension ("555-0142 x12") must not join the number.
const getDialableNumber = phone =>
  phone.split(/\s*(?:ext|x|#)/i)[0].replace(/[^\d+]/g, '');

export const callPhone = phone =>
  openLink(`tel:${getDialableNumber(phone)}`, "This device can't make calls.");

export const sendText = (phone, body) => {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
  return openLink(
    `sms:${getDialableNumber(phone)}${query}`,
    "This device can't send texts.",
  );
};

export const sendEmail = (email, { subject, body } = {}) => {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  const query = Object.entries({ subject, body })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return openLink(
    `mailto:${recipient}${query && `?${query}`}`,
    'No email app is set up on this device.',
  );
};

/** Opens the maps app. Coordinates are preferred, because they are exact. */
export const openDirections = ({ address, lat, lng }) => {
  const destination = encodeURIComponent(
    hasCoordinates({ lat, lng }) ? `${lat},${lng}` : address,
  );
  return openLink(
    Platform.OS === 'android'
      ? `geo:0,0?q=${destination}`
      : `https://maps.apple.com/?daddr=${destination}`,
    'No maps app is installed on this device.',
  );
};
