import { SPACING, TOUCH_TARGET } from '../../Themes';

export const TIME_COLUMN_WIDTH = 56;
export const TIMELINE_RIGHT_PADDING = SPACING.md;

// The narrowest block that shows a whole status label.
const MIN_COLUMN_WIDTH = 96;
const MAX_TOUCH_TARGET_MINUTES = 45;

/** An hour is 64 points high, or more on a day with a short job, so that every block is a full touch target. */
export const getPointsPerMinute = (jobBlocks, textScale) =>
  (TOUCH_TARGET * Math.max(1, textScale)) /
  Math.min(
    MAX_TOUCH_TARGET_MINUTES,
    ...jobBlocks.map(block => block.endMinute - block.startMinute),
  );

/** The rectangle of a job block or free slot. Columns that do not fit in visibleWidth extend past it. */
export const getBlockFrame = (
  { startMinute, endMinute, columnIndex = 0, columnCount = 1 },
  { pointsPerMinute, visibleWidth, textScale },
) => {
  const width = Math.max(
    MIN_COLUMN_WIDTH * textScale,
    visibleWidth / columnCount,
  );
  return {
    top: startMinute * pointsPerMinute,
    left: columnIndex * width,
    width,
    height: (endMinute - startMinute) * pointsPerMinute,
  };
};
