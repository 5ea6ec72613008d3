import {
  formatScaledInteger,
  getDecimalSeparator,
  multiplyByFraction,
  parseScaledInteger,
} from './decimal';

const CURRENCY_AFFIX = '(?:[A-Z]{0,3}[$¢-¥฿\\u20a0-\\u20c0]|[A-Z]{3})';
const CURRENCY_AFFIX_PATTERN = new RegExp(
  `^\\s*${CURRENCY_AFFIX}|${CURRENCY_AFFIX}\\s*$`,
  'g',
);

// Constructing an Intl.NumberFormat costs milliseconds on Hermes.
const numberFormats = new Map();

const getNumberFormat = (currency, digits, locale) => {
  const key = `${currency}:${digits}:${locale}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(
      key,
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
    );
  }
  return numberFormats.get(key);
};

/**
 * Formats minor units as "$1,250.00". The digit count comes from the organisation, because Intl disagrees with the
 * server for some currencies. locale defaults to the device's.
 */
export const formatMoney = (cents, { currency, currencyDigits }, locale) =>
  getNumberFormat(currency, currencyDigits, locale).format(
    Number(formatScaledInteger(cents, currencyDigits)),
  );

/** Formats non-negative minor units rounded to major units, as "$1,250", for summaries with little room. */
export const formatWholeMoney = (cents, { currency, currencyDigits }, locale) =>
  getNumberFormat(currency, 0, locale).format(
    multiplyByFraction(cents, 1, 10 ** currencyDigits),
  );

/** Formats minor units as the initial text of an amount field: "1250.00". */
export const formatMoneyInput = (cents, { currencyDigits }, locale) =>
  formatScaledInteger(cents, currencyDigits, getDecimalSeparator(locale));

export const getCurrencySymbol = ({ currency }, locale) =>
  getNumberFormat(currency, 0, locale)
    .format(0)
    .replace(/[0\u0660\u06f0\s]/g, '');

/** Parses "89,50", "1,250.00" or "$45" into minor units. Returns null when text is not a non-negative amount. */
export const parseMoney = (text, { currencyDigits }, locale) =>
  parseScaledInteger(
    text.replace(CURRENCY_AFFIX_PATTERN, ''),
    currencyDigits,
    locale,
  );

export const sumCents = (records, getCents) =>
  records.reduce((total, record) => total + getCents(record), 0);
