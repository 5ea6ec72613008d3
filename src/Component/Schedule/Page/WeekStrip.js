import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { countDaysBetween } from '../../../Core/dates';
import { SPACING } from '../../../Themes';
import StripDay, { STRIP_DAY_HEIGHT } from '../Items/StripDay';
import { useMarkedDates } from '../useMarkedDates';

// WeekCalendar builds 50 pages either side of its first date, and cannot jump past them.
const MAX_JUMP_DAYS = 25 * 7;

const THEME = { calendarBackground: 'transparent' };

const WeekStrip = ({ day, assigneeFilter, onSelectDay }) => {
  const { width } = useWindowDimensions();
  const [anchorDay, setAnchorDay] = useState(day);
  const markedDates = useMarkedDates({
    centreDay: day,
    dayRadius: 13,
    selectedDay: day,
    assigneeFilter,
  });

  if (Math.abs(countDaysBetween(anchorDay, day)) > MAX_JUMP_DAYS) {
    setAnchorDay(day);
  }

  // The library reads its width and first date once, so a change remounts it.
  return (
    <CalendarProvider
      key={`${width}:${anchorDay}`}
      date={day}
      onDateChanged={onSelectDay}
      style={styles.strip}
    >
      <WeekCalendar
        hideDayNames
        allowShadow={false}
        calendarWidth={width}
        calendarHeight={STRIP_DAY_HEIGHT}
        dayComponent={StripDay}
        markedDates={markedDates}
        theme={THEME}
        style={styles.week}
      />
    </CalendarProvider>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexBasis: STRIP_DAY_HEIGHT,
    marginHorizontal: -SPACING.lg,
  },
  week: { marginTop: 0, marginBottom: 0 },
});

export default WeekStrip;
