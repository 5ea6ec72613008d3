import { formatCoordinates, parseCoordinates } from './coordinates';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, validateLength } from './limits';
import { normaliseText } from './search';

const MAX_PHONE_LENGTH = 50;
const MAX_EMAIL_LENGTH = 254;
const MAX_ADDRESS_LENGTH = 500;
const MAX_TAG_COUNT = 50;
export const MAX_ADDRESS_COUNT = 200;

const EMAIL_PATTERN = /^[^\s@<>(),;:"]+@[^\s@<>(),;:"]+\.[^\s@<>(),;:".]+$/;

/** Splits comma-separated text into tags, without blanks or repeats. */
export const parseTags = text => {
  const tagsByKey = new Map();
  for (const tag of text.split(',').map(part => part.trim())) {
    if (tag && !tagsByKey.has(normaliseText(tag))) {
      tagsByKey.set(normaliseText(tag), tag);
    }
  }
  return [...tagsByKey.values()];
};

const buildRules = (maxLength, validate) => ({
  validate: text =>
    validateLength(text.trim(), maxLength) ?? validate?.(text.trim()),
});

const buildRequiredRules = (maxLength, message) =>
  buildRules(maxLength, text => (text ? undefined : message));

/** The react-hook-form rules of each client and address field. */
export const CLIENT_RULES = {
  name: buildRequiredRules(MAX_NAME_LENGTH, "Enter the client's name."),
  phone: buildRules(MAX_PHONE_LENGTH, text =>
    text && !/\d/.test(text) ? 'Enter a phone number with digits.' : undefined,
  ),
  email: buildRules(MAX_EMAIL_LENGTH, text =>
    text && !EMAIL_PATTERN.test(text)
      ? 'Enter an email like name@example.com.'
      : undefined,
  ),
  address: buildRules(MAX_ADDRESS_LENGTH),
  requiredAddress: buildRequiredRules(MAX_ADDRESS_LENGTH, 'Enter the address.'),
  label: buildRules(MAX_NAME_LENGTH),
  notes: buildRules(MAX_TEXT_LENGTH),
  coordinates: buildRules(MAX_TEXT_LENGTH, text =>
    text && !parseCoordinates(text)
      ? 'Paste a pair like 39.9242, -83.8088, or a full maps link that has one.'
      : undefined,
  ),
  tags: buildRules(MAX_TEXT_LENGTH, text => {
    const tags = parseTags(text);
    if (tags.length > MAX_TAG_COUNT) {
      return `Use ${MAX_TAG_COUNT} tags or fewer.`;
    }
    return tags.some(tag => validateLength(tag, MAX_NAME_LENGTH))
      ? `Use ${MAX_NAME_LENGTH} characters or fewer in each tag.`
      : undefined;
  }),
};

const buildLocationValues = record => ({
  address: record.address ?? '',
  accessNotes: record.accessNotes ?? '',
  coordinates: formatCoordinates(record),
});

/** Returns the form values of a client, or of a new one. */
export const buildClientValues = (client = {}) => ({
  name: client.name ?? '',
  phone: client.phone ?? '',
  email: client.email ?? '',
  tags: client.tags?.join(', ') ?? '',
  notes: client.notes ?? '',
  taxExempt: client.taxExempt ?? false,
  ...buildLocationValues(client),
  additionalAddresses: (client.additionalAddresses ?? []).map(
    buildAddressValues,
  ),
});

export const buildAddressValues = address => ({
  id: address.id,
  label: address.label ?? '',
  ...buildLocationValues(address),
});

const buildLocationFields = values => ({
  address: values.address.trim() || null,
  accessNotes: values.accessNotes.trim(),
  lat: null,
  lng: null,
  ...parseCoordinates(values.coordinates),
});

/** Converts form values to the fields of a client record. */
export const buildClientFields = values => ({
  name: values.name.trim(),
  phone: values.phone.trim() || null,
  email: values.email.trim() || null,
  tags: parseTags(values.tags),
  notes: values.notes.trim(),
  taxExempt: values.taxExempt,
  ...buildLocationFields(values),
  additionalAddresses: values.additionalAddresses.map(address => ({
    id: address.id,
    label: address.label.trim(),
    ...buildLocationFields(address),
  })),
});

/** Returns the initial values for a client added from a search for query. */
export const buildValuesFromQuery = query => {
  const text = query.trim();
  if (EMAIL_PATTERN.test(text)) {
    return buildClientValues({ email: text });
  }
  return buildClientValues(
    /^[\d\s()+.-]+$/.test(text) ? { phone: text } : { name: text },
  );
};
