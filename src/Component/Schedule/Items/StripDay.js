import { View } from 'react-native';

import { AppText, Touchable } from '../../../Control';
import { getWeekday } from '../../../Core/dates';
import { WEEKDAY_NAMES } from '../../../Core/recurrence';
import { createStyles, RADIUS } from '../../../Themes';
import { useCalendarDay } from '../useCalendarDay';

// WeekCalendar needs a fixed page height, which bounds the text scale.
export const STRIP_DAY_HEIGHT = 64;
const MAX_TEXT_SCALE = 1.3;

const StripDay = props => {
  const styles = useStyles();
  const { isToday, isSelected, hasJobs, touchableProps } =
    useCalendarDay(props);
  const color = isSelected ? 'header' : 'onHeader';
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant="chip"
        color={color}
        maxScale={MAX_TEXT_SCALE}
        style={styles.weekday}
      >
        {WEEKDAY_NAMES[getWeekday(props.date.dateString)].slice(0, 3)}
      </AppText>
      <AppText variant="headline" color={color} maxScale={MAX_TEXT_SCALE}>
        {props.date.day}
      </AppText>
      <View
        style={[
          styles.dot,
          hasJobs && (isSelected ? styles.selectedDot : styles.visibleDot),
        ]}
      />
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  day: {
    alignSelf: 'stretch',
    height: STRIP_DAY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 1,
    borderRadius: RADIUS.button,
  },
  today: { backgroundColor: colors.headerSurface },
  selected: { backgroundColor: colors.onHeader },
  weekday: { fontWeight: '400' },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  visibleDot: { backgroundColor: colors.onHeader },
  selectedDot: { backgroundColor: colors.header },
}));

export default StripDay;
