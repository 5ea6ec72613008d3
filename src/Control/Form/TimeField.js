import moment from 'moment-timezone';
import DateTimeInput from './DateTimeInput';
import { useField } from './useField';

const TIME_FORMAT = 'HH:mm';

/** The value is a wall-clock time, HH:mm. The picker runs in UTC, where every time exists. */
const TimeField = ({ control, name, rules, onChange, ...inputProps }) => {
  const { field, setValue, error } = useField({
    control,
    name,
    rules,
    onChange,
  });
  const time = moment.utc(field.value || '09:00', TIME_FORMAT);

  return (
    <DateTimeInput
      icon="clock-outline"
      text={field.value && time.format('h:mm A')}
      error={error}
      pickerProps={{ mode: 'time', timeZone: 'UTC', value: time.toDate() }}
      onConfirm={date => setValue(moment.utc(date).format(TIME_FORMAT))}
      {...inputProps}
    />
  );
};

export default TimeField;
