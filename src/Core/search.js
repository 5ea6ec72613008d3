const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
// NFD does not decompose these letters.
const LETTER_FOLDINGS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = /[ßæœøđłıς]/g;

const EMPTY_DOCUMENT = { text: '', phone: '' };

const PHONE_QUERY_PATTERN = /^\+?[\d\s().\-\u2010-\u2015]+$/;
const MIN_PHONE_QUERY_LENGTH = 3;
const MIN_PHONE_LENGTH = 7;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

/** Returns text in lower case, without accents or apostrophes. */
export const normaliseText = text => {
  const lowerText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
  return NON_ASCII_PATTERN.test(lowerText)
    ? lowerText
        .normalize('NFD')
        .replace(COMBINING_MARK_PATTERN, '')
        .replace(FOLDED_LETTER_PATTERN, letter => LETTER_FOLDINGS[letter])
    : lowerText;
};

/** Returns the digits of phone without a trunk prefix (leading zeros). */
export const normalisePhone = phone =>
  phone.replace(/\D/g, '').replace(/^0+/, '');

/** Compares two normalisePhone results, either of which may have a country code. */
export const isSamePhone = (firstDigits, secondDigits) =>
  Math.min(firstDigits.length, secondDigits.length) >= MIN_PHONE_LENGTH &&
  Math.abs(firstDigits.length - secondDigits.length) <=
    COUNTRY_CODE_LENGTHS.length &&
  (firstDigits.endsWith(secondDigits) || secondDigits.endsWith(firstDigits));

/** Returns a predicate on stored digits, or null when query is not a phone number. */
const buildPhoneMatcher = query => {
  const digits = query.replace(/\D/g, '');
  if (
    !PHONE_QUERY_PATTERN.test(query) ||
    digits.length < MIN_PHONE_QUERY_LENGTH
  ) {
    return null;
  }
  const significantDigits = normalisePhone(query);
  const nationalPrefixes = (query.startsWith('+') ? COUNTRY_CODE_LENGTHS : [])
    .map(length => digits.slice(length))
    .concat(significantDigits)
    .filter(prefix => prefix.length >= MIN_PHONE_QUERY_LENGTH);

  return storedDigits =>
    storedDigits.includes(digits) ||
    (significantDigits.length >= MIN_PHONE_LENGTH &&
      isSamePhone(storedDigits, significantDigits)) ||
    nationalPrefixes.some(prefix => storedDigits.startsWith(prefix));
};

/**
 * Returns a predicate that is true for a document whose phone matches query,
 * or that contains every word of query. relatedDocument counts as part of it.
 */
export const buildMatcher = query => {
  const words = normaliseText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  const matchesPhone = buildPhoneMatcher(query.trim());

  // A plain loop: this runs for every cached record on each keystroke.
  const containsAllWords = (text, relatedText) => {
    for (let index = 0; index < words.length; index++) {
      if (!text.includes(words[index]) && !relatedText.includes(words[index])) {
        return false;
      }
    }
    return true;
  };

  return (document, relatedDocument = EMPTY_DOCUMENT) =>
    containsAllWords(document.text, relatedDocument.text) ||
    (matchesPhone !== null &&
      matchesPhone(document.phone || relatedDocument.phone));
};

/**
 * Returns getDocument(record), which normalises getFields(record), of the form
 * { texts, phone? }, once for each record object. Records are immutable, so an
 * edit normalises only the edited record again.
 */
export const createSearchIndex = getFields => {
  const documents = new WeakMap();

  return record => {
    let document = documents.get(record);
    if (!document) {
      const { texts, phone } = getFields(record);
      document = {
        text: normaliseText(texts.filter(Boolean).join(' ')),
        phone: phone ? normalisePhone(phone) : '',
      };
      documents.set(record, document);
    }
    return document;
  };
};
