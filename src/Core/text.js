/** Joins the parts that are not empty with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "1 job" or "3 jobs" */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const ZERO_WIDTH_SPACE = '\u200B';

/** Returns email with a line break opportunity before the @ and each dot. The result is for display only. */
export const addEmailBreaks = email =>
  email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);

/** Joins the parts that are not empty into one accessibility label. Pass them in their visible order. */
export const joinLabel = (...parts) => parts.filter(Boolean).join(', ');
