/** Joins the parts that are not empty with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "1 job" or "3 jobs" */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the parts that are not empty into one accessibility label. Pass them in their visible order. */
export const joinLabel = (...parts) => parts.filter(Boolean).join(', ');
