import { Platform } from 'react-native';
import NativeCardReader from '../../specs/NativeCardReader';
import { cardReader } from './cardReader';

jest.mock('../../specs/NativeCardReader', () => ({
  prepare: jest.fn(),
  readCard: jest.fn(),
}));

test.each([
  [6000, 'USD', 2, '60.00'],
  [5, 'USD', 2, '0.05'],
  [8800, 'JPY', 0, '8800'],
  [1250, 'KWD', 3, '1.250'],
])(
  '%i minor units of %s with %i digits are read as %s',
  (amountCents, currency, currencyDigits, expectedAmount) => {
    cardReader.readCard({ amountCents, currency, currencyDigits });

    expect(NativeCardReader.readCard).toHaveBeenLastCalledWith(
      expectedAmount,
      currency,
    );
  },
);

test('prepare passes the reader data and the right to link the account', () => {
  cardReader.prepare({ readerData: 'token', canLinkAccount: false });

  expect(NativeCardReader.prepare).toHaveBeenCalledWith('token', false);
});

test('an iPhone reads the card itself and Android hands off', () => {
  const expectedTypes = { ios: 'proximity_reader', android: 'provider_app' };

  expect(cardReader.readerType).toBe(expectedTypes[Platform.OS]);
});
