import { View } from 'react-native';

import { AppText, FieldFrame, Touchable } from '../../../Control';
import { getWeekday } from '../../../Core/dates';
import { WEEKDAY_NAMES } from '../../../Core/recurrence';
import { useTextScale } from '../../../Hooks';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../../Themes';

const MIN_DAY_WIDTH = 37;

/** value lists the weekdays besides firstDay's, which is always selected. */
const WeekdayPicker = ({ firstDay, value, onChange }) => {
  const styles = useStyles();
  const flexBasis = MIN_DAY_WIDTH * useTextScale();
  const firstWeekday = getWeekday(firstDay);
  const toggleWeekday = weekday =>
    onChange(
      value.includes(weekday)
        ? value.filter(otherWeekday => otherWeekday !== weekday)
        : [...value, weekday],
    );

  return (
    <FieldFrame
      label="On"
      hint={`The first visit is on a ${WEEKDAY_NAMES[firstWeekday]}.`}
    >
      <View style={styles.row}>
        {WEEKDAY_NAMES.map((name, weekday) => {
          const isSelected =
            weekday === firstWeekday || value.includes(weekday);
          return (
            <Touchable
              key={name}
              role="checkbox"
              label={name.slice(0, 3)}
              aria-checked={isSelected}
              disabled={weekday === firstWeekday}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, { flexBasis }, isSelected && styles.selected]}
            >
              <AppText
                variant="labelStrong"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {name.slice(0, 3)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  day: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralSurface,
  },
  selected: { backgroundColor: colors.primary },
}));

export default WeekdayPicker;
