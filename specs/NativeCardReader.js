// @flow strict
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Both values are encrypted for the payment provider. Android returns neither. */
export type CardRead = {
  paymentCardData?: string,
  generalCardData?: string,
};

/** A promise rejects with the code `cancelled`, `account_not_linked` or `reader_error`. */
export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>;
  /** readerData is the provider's reader token on iOS and its launch URL on Android. */
  prepare(readerData: string, canLinkAccount: boolean): Promise<void>;
  /** amount is a decimal string in major units, such as "60.00". */
  readCard(amount: string, currencyCode: string): Promise<CardRead>;
  cancelRead(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCardReader');
