import { View } from 'react-native';

import { AppText, Touchable } from '../../../Control';
import { createStyles, RADIUS, TOUCH_TARGET } from '../../../Themes';
import { useCalendarDay } from '../useCalendarDay';

const MonthDay = props => {
  const styles = useStyles();
  const { isToday, isSelected, hasJobs, touchableProps } =
    useCalendarDay(props);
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
        variant={isToday || isSelected ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxScale={1.4}
      >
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
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: 1,
    borderRadius: RADIUS.button,
  },
  today: { backgroundColor: colors.infoSurface },
  selected: { backgroundColor: colors.primary },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  visibleDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

export default MonthDay;
