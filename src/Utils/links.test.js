import { Linking, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { callPhone, openDirections, sendEmail, sendText } from './links';

const getOpenedUrl = () => Linking.openURL.mock.lastCall[0];

test('a call dials the number without its punctuation or extension', async () => {
  await callPhone('+1 (937) 555-0142 ext. 12');

  expect(getOpenedUrl()).toBe('tel:+19375550142');
});

test("a text carries its body in the platform's form", async () => {
  await sendText('555-0142', 'Parts & labor?');

  expect(getOpenedUrl()).toBe(
    Platform.select({
      ios: 'sms:5550142&body=Parts%20%26%20labor%3F',
      android: 'sms:5550142?body=Parts%20%26%20labor%3F',
    }),
  );
});

test('an email address cannot add fields to the link', async () => {
  await sendEmail('dana?cc=x@example.com', { subject: 'A & B' });

  expect(getOpenedUrl()).toBe(
    'mailto:dana%3Fcc%3Dx@example.com?subject=A%20%26%20B',
  );
});

test.each([
  [{ address: '4 Elm #2', lat: null, lng: null }, '4%20Elm%20%232'],
  [{ address: '4 Elm #2', lat: 0, lng: -83.8 }, '0%2C-83.8'],
])(
  "directions to %j open the platform's maps app",
  async (location, destination) => {
    await openDirections(location);

    expect(getOpenedUrl()).toBe(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=',
        android: 'geo:0,0?q=',
      }) + destination,
    );
  },
);

test('a link that no app handles shows a notice', async () => {
  const showSpy = jest.spyOn(Toast, 'show');
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await callPhone('555-0142');

  expect(showSpy.mock.lastCall[0].props.message).toBe(
    "This device can't make calls.",
  );
});
