import { useCallback, useEffect, useRef } from 'react';
import { useReducedMotion } from '../Hooks';
import Chip from './Chip';
import ChipScroller from './ChipScroller';

// Leaves part of the previous chip in view, which shows that the row scrolls.
const LEADING_OFFSET = 96;

/** A single choice among options: [{ value, label, icon? }]. The chosen chip scrolls into view. */
const FilterChips = ({ label, options, value, onChange, style }) => {
  const isMotionReduced = useReducedMotion();
  const scrollerRef = useRef(null);
  const offsetsRef = useRef(new Map());

  const scrollToChosenChip = useCallback(
    animated => {
      const x = Math.max(
        0,
        (offsetsRef.current.get(value) ?? 0) - LEADING_OFFSET,
      );
      scrollerRef.current?.scrollTo({ x, animated });
    },
    [value],
  );

  useEffect(() => {
    scrollToChosenChip(!isMotionReduced);
  }, [scrollToChosenChip, isMotionReduced]);

  const storeOffset = (optionValue, offset) => {
    offsetsRef.current.set(optionValue, offset);
    if (optionValue === value) {
      scrollToChosenChip(false);
    }
  };

  return (
    <ChipScroller
      ref={scrollerRef}
      role="radiogroup"
      aria-label={label}
      style={style}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onLayout={event =>
            storeOffset(option.value, event.nativeEvent.layout.x)
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipScroller>
  );
};

export default FilterChips;
