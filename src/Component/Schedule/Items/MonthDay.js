import { StyleSheet } from 'react-native';

import { AppText } from '../../../Control';
import { TOUCH_TARGET } from '../../../Themes';
import CalendarDay from './CalendarDay';

const COLOR_KEYS = {
  accent: 'primary',
  onAccent: 'onPrimary',
  today: 'infoSurface',
};

/** The `dayComponent` of the date picker. */
const MonthDay = ({ date, marking, onPress }) => (
  <CalendarDay
    day={date.dateString}
    marking={marking}
    colorKeys={COLOR_KEYS}
    onPress={() => onPress(date)}
    style={styles.day}
  >
    <AppText
      variant={marking?.selected ? 'bodyStrong' : 'body'}
      color={marking?.selected ? 'onPrimary' : 'text'}
      maxScale={1.4}
    >
      {date.day}
    </AppText>
  </CalendarDay>
);

const styles = StyleSheet.create({
  day: { minHeight: TOUCH_TARGET },
});

export default MonthDay;
