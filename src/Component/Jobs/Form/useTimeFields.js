import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { addDays, countDaysBetween } from '../../../Core/dates';
import {
  moveStart,
  parseTimeValues,
  TIME_FIELD_NAMES,
} from '../../../Core/jobForm';
import { useTimeZone } from '../../../Hooks/useToday';
import { setFormValues } from './setFormValues';

/**
 * Keeps the end in step with the start. Moving the start keeps the duration,
 * except when the user chose the end first and is now giving its start.
 */
export const useTimeFields = isNewJob => {
  const form = useFormContext();
  const timeZone = useTimeZone();
  const [startDay, startTime, endDay, endTime] = useWatch({
    control: form.control,
    name: TIME_FIELD_NAMES,
  });
  const values = { startDay, startTime, endDay, endTime };
  const lastChoiceRef = useRef(null);
  const isEndDayChosenRef = useRef(false);

  const handleStartDayChange = nextDay =>
    setFormValues(form, {
      endDay: addDays(endDay, countDaysBetween(startDay, nextDay)),
    });

  const handleStartTimeChange = nextTime => {
    if (lastChoiceRef.current !== 'endFirst') {
      setFormValues(
        form,
        moveStart(values, { ...values, startTime: nextTime }, timeZone),
      );
    }
    lastChoiceRef.current = 'start';
  };

  const handleEndTimeChange = nextTime => {
    lastChoiceRef.current = lastChoiceRef.current ?? 'endFirst';
    // A job lasts at most a day, so an end later than the start time is on the start's day.
    // A new job's default end can also fall after midnight without the user meaning it.
    const hasDefaultEndDay = isNewJob && lastChoiceRef.current === 'endFirst';
    if (
      !isEndDayChosenRef.current &&
      (nextTime > startTime || hasDefaultEndDay)
    ) {
      setFormValues(form, { endDay: startDay });
    }
  };

  return {
    startDay,
    times: parseTimeValues(values, timeZone),
    handleStartDayChange,
    handleStartTimeChange,
    handleEndTimeChange,
    handleEndDayChange: () => {
      isEndDayChosenRef.current = true;
    },
  };
};
