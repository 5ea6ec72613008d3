import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../Control';
import { formatDayAs } from '../../../Core/dateFormat';
import { formatCount, joinLabel } from '../../../Core/text';
import { useToday } from '../../../Hooks/useToday';
import { RADIUS, useColors } from '../../../Themes';

/**
 * The button for one day of a calendar, with a dot when it has jobs. marking is an entry of useMarkedDates, and
 * colorKeys is {accent, onAccent, today}. Today follows the organisation's time zone, not the phone's.
 */
const CalendarDay = ({ day, marking, colorKeys, onPress, style, children }) => {
  const colors = useColors();
  const isToday = day === useToday();
  const { jobCount = 0, selected = false } = marking ?? {};
  const dotColor = colors[selected ? colorKeys.onAccent : colorKeys.accent];

  return (
    <Touchable
      role="button"
      label={joinLabel(
        formatDayAs(day, 'ddd D MMMM'),
        isToday && 'today',
        jobCount > 0 && formatCount(jobCount, 'job'),
        selected && 'selected',
      )}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: colors[colorKeys.today] },
        selected && { backgroundColor: colors[colorKeys.accent] },
        style,
      ]}
    >
      {children}
      <View
        style={[styles.dot, jobCount > 0 && { backgroundColor: dotColor }]}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 1,
    borderRadius: RADIUS.button,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});

export default CalendarDay;
