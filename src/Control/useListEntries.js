import { useEffect, useMemo, useState } from 'react';

// Rows of two lines are the lowest that a filtered list holds.
const MIN_ROW_HEIGHT = 64;
const TYPING_PAUSE_MS = 400;

const flattenSections = (sections, maxCount) => {
  const entries = [];
  for (const section of sections) {
    const items = section.data.slice(0, Math.max(0, maxCount - entries.length));
    if (section.title && items.length > 0) {
      entries.push({ section, isHeading: true });
    }
    items.forEach((item, index) => {
      const isLast = index === section.data.length - 1;
      entries.push({ section, item, isFirst: index === 0, isLast });
    });
  }
  return entries;
};

/** Returns the list's entries. While scrollResetKey keeps changing, as with each keystroke, only a screenful of them. */
export const useListEntries = (sections, scrollResetKey, listHeight) => {
  const [settledKey, setSettledKey] = useState(scrollResetKey);
  const screenfulCount = Math.ceil(listHeight / MIN_ROW_HEIGHT);
  const maxCount = scrollResetKey === settledKey ? Infinity : screenfulCount;
  const entries = useMemo(
    () => flattenSections(sections, maxCount),
    [maxCount, sections],
  );
  const isTruncated = entries.length >= maxCount;

  useEffect(() => {
    if (isTruncated) {
      const timeoutId = setTimeout(
        () => setSettledKey(scrollResetKey),
        TYPING_PAUSE_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isTruncated, scrollResetKey]);

  return entries;
};
