// Arabic keypads type Arabic-Indic or Persian digits and their own separators.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const WHITESPACE_GROUP_PATTERN = /(\d)[\s'’](?=\d{3}(\D|$))/g;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}(([.,])\d{2,3})*([.,])\d{3}$/;

const decimalSeparatorsByLocale = new Map();

/** Returns '.' or ',' for locale, which defaults to the device's. */
export const getDecimalSeparator = locale => {
  if (!decimalSeparatorsByLocale.has(locale)) {
    // Hermes has no NumberFormat.formatToParts on iOS.
    const sample = new Intl.NumberFormat(locale).format(1.5);
    decimalSeparatorsByLocale.set(locale, sample.includes(',') ? ',' : '.');
  }
  return decimalSeparatorsByLocale.get(locale);
};

/** Returns round(value × numerator / denominator), half up, exactly. All three are non-negative integers. */
export const multiplyByFraction = (value, numerator, denominator) => {
  const divisor = BigInt(denominator);
  const product = BigInt(value) * BigInt(numerator);
  return Number((2n * product + divisor) / (2n * divisor));
};

/** Returns the integer count of thousandths in a number that has at most three decimals. */
export const convertToThousandths = value =>
  Number(value.toFixed(3).replace('.', ''));

/** Returns scaledValue / 10^digits as text with digits decimals and no grouping. */
export const formatScaledInteger = (scaledValue, digits, separator = '.') => {
  const sign = scaledValue < 0 ? '-' : '';
  const text = String(Math.abs(scaledValue)).padStart(digits + 1, '0');
  return digits === 0
    ? sign + text
    : sign + text.slice(0, -digits) + separator + text.slice(-digits);
};

const normaliseNumberText = text =>
  text
    .trim()
    .replace(ARABIC_DIGIT_PATTERN, digit => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(WHITESPACE_GROUP_PATTERN, '$1');

/** Returns [integer, fraction] texts. Only a form such as "1,250" is ambiguous, and locale decides it. */
const splitNumberText = (text, locale) => {
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[separatorIndex];
  const isRepeated = text.indexOf(separator) !== separatorIndex;
  const hasBothSeparators = text.includes('.') && text.includes(',');
  const isGroupSeparator =
    !hasBothSeparators &&
    (isRepeated ||
      (separator !== getDecimalSeparator(locale) &&
        GROUPED_INTEGER_PATTERN.test(text)));
  return separatorIndex === -1 || isGroupSeparator
    ? [text, '']
    : [text.slice(0, separatorIndex), text.slice(separatorIndex + 1)];
};

/** Returns text × 10^digits as an integer, or null unless text is a non-negative number with at most digits decimals. */
export const parseScaledInteger = (text, digits, locale) => {
  const [integerText, fractionText] = splitNumberText(
    normaliseNumberText(text),
    locale,
  );
  const integerDigits = GROUPED_INTEGER_PATTERN.test(integerText)
    ? integerText.replace(/[.,]/g, '')
    : integerText;
  if (
    !/^\d+$/.test(integerDigits + fractionText) ||
    fractionText.length > digits
  ) {
    return null;
  }
  const scaledValue = Number(integerDigits + fractionText.padEnd(digits, '0'));
  return Number.isSafeInteger(scaledValue) ? scaledValue : null;
};

/** Parses a quantity or a tax rate. Returns null unless text is a non-negative number with at most three decimals. */
export const parseDecimal = (text, locale) => {
  const thousandths = parseScaledInteger(text, 3, locale);
  return thousandths === null
    ? null
    : Number(formatScaledInteger(thousandths, 3));
};

/** Formats a quantity or a tax rate without trailing zeros, in a form that parseDecimal reads back. */
export const formatDecimal = (value, locale) =>
  String(value).replace('.', getDecimalSeparator(locale));
