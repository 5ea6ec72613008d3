import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { countDaysBetween, getWeekday, getWeekDays } from '../../../Core/dates';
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

  // The library keeps the first onDateChanged it receives, so the handler reads the props from a ref.
  const propsRef = useRef(null);
  useEffect(() => {
    propsRef.current = { day, onSelectDay };
  });
  const handleDateChange = (date, source) => {
    const props = propsRef.current;
    if (source === 'dayPress') {
      props.onSelectDay(date);
    } else if (source === 'weekScroll') {
      props.onSelectDay(getWeekDays(date)[getWeekday(props.day)]);
    }
  };

  if (Math.abs(countDaysBetween(anchorDay, day)) > MAX_JUMP_DAYS) {
    setAnchorDay(day);
  }

  // The library reads its width and first date once, so a change remounts it. It is given the week's
  // first day, which a swipe also reports, because any other date would interrupt the swipe.
  return (
    <CalendarProvider
      key={`${width}:${anchorDay}`}
      date={getWeekDays(day)[0]}
      onDateChanged={handleDateChange}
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
