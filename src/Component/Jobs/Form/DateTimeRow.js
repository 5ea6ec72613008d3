import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField, TimeField } from '../../../Control';
import { useTextWidth } from '../../../Hooks/useTextWidth';
import { useTimeZone } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';

const MIN_ROW_WIDTH = 360;

/** The date and time fields of one end of a job. name is 'start' or 'end'. */
const DateTimeRow = ({ name, label, onDayChange, onTimeChange }) => {
  const { control } = useFormContext();
  const isRow = useTextWidth() >= MIN_ROW_WIDTH;
  return (
    <View style={[styles.fields, isRow && styles.row]}>
      <DateField
        control={control}
        name={`${name}Day`}
        label={`${label} date`}
        timeZone={useTimeZone()}
        isCompact={isRow}
        onChange={onDayChange}
        style={isRow && styles.date}
      />
      <TimeField
        control={control}
        name={`${name}Time`}
        label={`${label} time`}
        onChange={onTimeChange}
        style={isRow && styles.time}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  date: { flex: 6 },
  time: { flex: 5 },
});

export default DateTimeRow;
