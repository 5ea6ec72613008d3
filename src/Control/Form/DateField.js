import { formatFieldDay, formatRelativeDay } from '../../Core/dateFormat';
import { getDay, getDayBounds, getNoonDate } from '../../Core/dates';
import { useNow } from '../../Hooks/useNow';
import DateTimeInput from './DateTimeInput';
import { useField } from './useField';

/** The value, minimumDate and maximumDate are YYYY-MM-DD days in timeZone. */
const DateField = ({
  control,
  name,
  rules,
  onChange,
  timeZone,
  minimumDate,
  maximumDate,
  isCompact = false,
  ...inputProps
}) => {
  const { field, setValue, error } = useField({
    control,
    name,
    rules,
    onChange,
  });
  const now = useNow();
  const today = getDay(now, timeZone);
  const formatText = isCompact ? formatRelativeDay : formatFieldDay;
  const pickerProps = {
    mode: 'date',
    timeZone,
    value: getNoonDate(field.value || today, timeZone),
    ...(minimumDate && {
      minimumDate: new Date(getDayBounds(minimumDate, timeZone).startMs),
    }),
    ...(maximumDate && {
      maximumDate: new Date(getDayBounds(maximumDate, timeZone).endMs - 1),
    }),
  };

  return (
    <DateTimeInput
      icon="calendar-outline"
      text={field.value && formatText(field.value, today)}
      error={error}
      pickerProps={pickerProps}
      onConfirm={date => setValue(getDay(date, timeZone))}
      {...inputProps}
    />
  );
};

export default DateField;
