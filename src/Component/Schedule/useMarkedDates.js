import { useMemo } from 'react';

import { addDays, listDays } from '../../Core/dates';
import { excludeCancelled } from '../../Core/jobList';
import { useJobsByDay } from './useJobsByDay';

/**
 * The `markedDates` of react-native-calendars for the days within dayRadius of
 * centreDay: `{[day]: {jobCount, selected}}`.
 */
export const useMarkedDates = ({
  centreDay,
  dayRadius,
  selectedDay,
  assigneeFilter,
}) => {
  const days = useMemo(
    () => listDays(addDays(centreDay, -dayRadius), 2 * dayRadius + 1),
    [centreDay, dayRadius],
  );
  const jobsByDay = useJobsByDay(days, assigneeFilter);
  return useMemo(
    () =>
      Object.fromEntries(
        days.map((day, index) => [
          day,
          {
            jobCount: excludeCancelled(jobsByDay[index]).length,
            selected: day === selectedDay,
          },
        ]),
      ),
    [days, jobsByDay, selectedDay],
  );
};
