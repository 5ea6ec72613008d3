import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { countDaysBetween, getWeekday, getWeekDays } from '../../../Core/dates';
import { SPACING } from '../../../Themes';
import StripDay, { STRIP_DAY_HEIGHT } from '../Items/StripDay';
import { useMarkedDates } from '../useMarkedDates';

// WeekCalendar builds 50 pages either side of its first date, and cannot jump past them.
const MAX_JUMP_DAYS = 25 * 7;

// WeekCalendar reports only the first page change of a drag, so a drag that turns back leaves it on the wrong week.
// This long after a swipe, it is scrolled to the selected week.
const SWIPE_SETTLE_DELAY_MS = 1000;

const THEME = { calendarBackground: 'transparent' };

const WeekStrip = ({ day, assigneeFilter, onSelectDay }) => {
  const { width } = useWindowDimensions();
  const [anchorDay, setAnchorDay] = useState(day);
  const [swipedDate, setSwipedDate] = useState(null);
  const weekDays = getWeekDays(day);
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
      setSwipedDate(date);
      props.onSelectDay(getWeekDays(date)[getWeekday(props.day)]);
    }
  };

  useEffect(() => {
    if (swipedDate) {
      const timer = setTimeout(
        () => setSwipedDate(null),
        SWIPE_SETTLE_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [swipedDate]);

  if (Math.abs(countDaysBetween(anchorDay, day)) > MAX_JUMP_DAYS) {
    setAnchorDay(day);
  }

  // The library reads its width and first date once, so a change remounts it. It scrolls to any
  // date that it did not report itself: a swipe reports the week's first day, and the last day then realigns it.
  return (
    <CalendarProvider
      key={`${width}:${anchorDay}`}
      date={swipedDate ? weekDays[0] : weekDays.at(-1)}
      onDateChanged={handleDateChange}
      style={styles.strip}
    >
      <WeekCalendar
        current={weekDays[0]}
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
