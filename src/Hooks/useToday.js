import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { getDay } from '../Core/dates';
import { selectTimeZone } from '../Redux/Jobs/jobSelectors';
import { getCurrentMinute, subscribeToClock } from './useNow';

// Every list row reads today on every render, and a time zone lookup is slow.
let lastResult = {};

const getCurrentDay = timeZone => {
  const minute = getCurrentMinute();
  if (lastResult.minute !== minute || lastResult.timeZone !== timeZone) {
    lastResult = { minute, timeZone, day: getDay(minute, timeZone) };
  }
  return lastResult.day;
};

export const useTimeZone = () => useSelector(selectTimeZone);

/** Today (YYYY-MM-DD) in the organisation's time zone. Renders only when the day changes. */
export const useToday = () => {
  const timeZone = useTimeZone();
  return useSyncExternalStore(subscribeToClock, () => getCurrentDay(timeZone));
};
