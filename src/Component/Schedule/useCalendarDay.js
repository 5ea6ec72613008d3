import { formatDayAs } from '../../Core/dateFormat';
import { formatCount, joinLabel } from '../../Core/text';
import { useToday } from '../../Hooks/useToday';

/** The state of a `dayComponent`. The library's own "today" follows the phone's time zone, so it is not used. */
export const useCalendarDay = ({ date, marking, onPress }) => {
  const today = useToday();
  const { jobCount = 0, selected = false } = marking ?? {};
  const isToday = date.dateString === today;
  return {
    isToday,
    isSelected: selected,
    hasJobs: jobCount > 0,
    touchableProps: {
      label: joinLabel(
        formatDayAs(date.dateString, 'ddd D MMMM'),
        isToday && 'today',
        jobCount > 0 && formatCount(jobCount, 'job'),
        selected && 'selected',
      ),
      onPress: () => onPress(date),
    },
  };
};
