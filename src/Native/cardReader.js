import { Platform } from 'react-native';
import NativeCardReader from '../../specs/NativeCardReader';
import { formatScaledInteger } from '../Core/decimal';

/**
 * The CardReader interface. A read is not an approval: only the server reports
 * the outcome. An error's `code` is `cancelled`, `account_not_linked` or
 * `reader_error`.
 */
export const cardReader = {
  readerType: Platform.select({
    ios: 'proximity_reader',
    android: 'provider_app',
  }),
  isSupported: () => NativeCardReader.isSupported(),
  prepare: ({ readerData, canLinkAccount }) =>
    NativeCardReader.prepare(readerData, canLinkAccount),
  readCard: ({ amountCents, currency, currencyDigits }) =>
    NativeCardReader.readCard(
      formatScaledInteger(amountCents, currencyDigits),
      currency,
    ),
  cancelRead: () => NativeCardReader.cancelRead(),
};
