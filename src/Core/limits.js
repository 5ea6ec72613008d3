/** Names, titles and line descriptions. */
export const MAX_NAME_LENGTH = 200;
/** Descriptions and notes. */
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_LINE_ITEM_COUNT = 200;
export const LINE_ITEM_LIMIT_MESSAGE = `You can have up to ${MAX_LINE_ITEM_COUNT} line items.`;

const groupDigits = count => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/**
 * Returns the message for a text longer than maxLength, or undefined. Counts
 * code points, as the server does. Usable as a react-hook-form `validate` rule.
 */
export const validateLength = (text, maxLength) =>
  text && text.length > maxLength && Array.from(text).length > maxLength
    ? `Use ${groupDigits(maxLength)} characters or fewer.`
    : undefined;

/** Returns emptyMessage for a blank text, and otherwise validates its trimmed length as a name. */
export const validateRequiredName = (text, emptyMessage) =>
  text.trim() === ''
    ? emptyMessage
    : validateLength(text.trim(), MAX_NAME_LENGTH);

/** The react-hook-form rules of an optional name. */
export const NAME_RULES = {
  validate: text => validateLength(text, MAX_NAME_LENGTH),
};

/** The react-hook-form rules of an optional description or note. */
export const TEXT_RULES = {
  validate: text => validateLength(text, MAX_TEXT_LENGTH),
};
