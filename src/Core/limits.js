/** Names, titles and line descriptions. */
export const MAX_NAME_LENGTH = 200;
/** Descriptions and notes. */
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_LINE_ITEM_COUNT = 200;

const groupDigits = count => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/**
 * Returns the message for a text longer than maxLength, or undefined. Counts
 * code points, as the server does. Usable as a react-hook-form `validate` rule.
 */
export const validateLength = (text, maxLength) =>
  text && text.length > maxLength && Array.from(text).length > maxLength
    ? `Use ${groupDigits(maxLength)} characters or fewer.`
    : undefined;
