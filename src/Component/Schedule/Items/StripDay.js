import { StyleSheet } from 'react-native';

import { AppText } from '../../../Control';
import { getWeekday } from '../../../Core/dates';
import { WEEKDAY_NAMES } from '../../../Core/recurrence';
import CalendarDay from './CalendarDay';

// WeekCalendar needs a fixed page height, which bounds the text scale.
export const STRIP_DAY_HEIGHT = 64;
const MAX_TEXT_SCALE = 1.2;

const COLOR_KEYS = {
  accent: 'onHeader',
  onAccent: 'header',
  today: 'headerSurface',
};

/** The `dayComponent` of the week strip. */
const StripDay = ({ date, marking, onPress }) => {
  // WeekCalendar mounts 11 weeks. Only the marked ones, beside the selected week, can be swiped into view.
  if (!marking) {
    return null;
  }
  const color = marking.selected ? 'header' : 'onHeader';
  return (
    <CalendarDay
      day={date.dateString}
      marking={marking}
      colorKeys={COLOR_KEYS}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <AppText
        variant="chip"
        color={color}
        maxScale={MAX_TEXT_SCALE}
        style={styles.weekday}
      >
        {WEEKDAY_NAMES[getWeekday(date.dateString)].slice(0, 3)}
      </AppText>
      <AppText variant="headline" color={color} maxScale={MAX_TEXT_SCALE}>
        {date.day}
      </AppText>
    </CalendarDay>
  );
};

const styles = StyleSheet.create({
  day: { height: STRIP_DAY_HEIGHT },
  weekday: { fontWeight: '400' },
});

export default StripDay;
