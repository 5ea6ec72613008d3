import moment from 'moment-timezone';
import DateTimeInput from './DateTimeInput';
import { useField } from './useField';

const DATE_FORMAT = 'YYYY-MM-DD';

const formatDate = (date, today) => {
  if (date.isSame(today, 'day')) {
    return date.format('[Today], MMMM D');
  }
  return date.format(
    date.isSame(today, 'year') ? 'ddd, MMMM D' : 'MMMM D, YYYY',
  );
};

/** The value, minimumDate and maximumDate are YYYY-MM-DD dates in timeZone. */
const DateField = ({
  control,
  name,
  rules,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
  ...inputProps
}) => {
  const { field, setValue, error } = useField({
    control,
    name,
    rules,
    onChange,
  });
  const parseDate = date => moment.tz(date, DATE_FORMAT, timeZone);
  const today = moment.tz(timeZone);
  const selectedDate = field.value ? parseDate(field.value) : today;

  return (
    <DateTimeInput
      icon="calendar-outline"
      text={field.value && formatDate(selectedDate, today)}
      error={error}
      pickerProps={{
        mode: 'date',
        timeZone,
        value: selectedDate.clone().hour(12).toDate(),
        minimumDate: minimumDate ? parseDate(minimumDate).toDate() : undefined,
        maximumDate: maximumDate
          ? parseDate(maximumDate).endOf('day').toDate()
          : undefined,
      }}
      onConfirm={date =>
        setValue(moment.tz(date, timeZone).format(DATE_FORMAT))
      }
      {...inputProps}
    />
  );
};

export default DateField;
