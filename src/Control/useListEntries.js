import { useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 1000;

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

/**
 * Returns the list's entries. After each new scrollResetKey, as with a keystroke, it returns only
 * screenfulCount of them, until typing pauses or showAllEntries is called.
 */
export const useListEntries = (sections, scrollResetKey, screenfulCount) => {
  const [settledKey, setSettledKey] = useState(null);
  const maxCount =
    scrollResetKey === undefined || scrollResetKey === settledKey
      ? Infinity
      : screenfulCount;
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

  return { entries, showAllEntries: () => setSettledKey(scrollResetKey) };
};
