import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  DateField,
  FieldFrame,
  PickerField,
  SegmentedControl,
  TextField,
} from '../../../Control';
import FormSheet from '../../../Control/Sheet/FormSheet';
import { addDays } from '../../../Core/dates';
import {
  buildRepeatValues,
  describeInterval,
  describeMonthlyMode,
  describeRecurrence,
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
  parseRepeatValues,
  validateWholeNumber,
} from '../../../Core/recurrence';
import { useTimeZone } from '../../../Hooks/useToday';
import WeekdayPicker from './WeekdayPicker';

const FREQUENCY_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];
const END_OPTIONS = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After visits' },
];

const buildIntervalOptions = frequency =>
  Array.from({ length: MAX_RECURRENCE_INTERVAL }, (_, index) => ({
    value: index + 1,
    label: describeInterval({ frequency, interval: index + 1 }),
  }));

/** Edits recurrence (null for a single job) for a series that starts on firstDay. onSave is that of FormSheet. */
const RepeatSheet = ({
  recurrence,
  firstDay,
  notice,
  onSave,
  onRemove,
  onClose,
}) => {
  const timeZone = useTimeZone();
  const form = useForm({
    defaultValues: buildRepeatValues(recurrence, firstDay),
  });
  const { control } = form;
  const values = useWatch({ control });
  const bindChoice = name => ({
    value: values[name],
    onChange: value => form.setValue(name, value),
  });

  return (
    <FormSheet
      form={form}
      title="Repeat"
      subtitle={describeRecurrence(parseRepeatValues(values), firstDay)}
      submitLabel="Set repeat"
      isDirty={false}
      secondaryButton={
        onRemove && (
          <Button label="Don't repeat" variant="secondary" onPress={onRemove} />
        )
      }
      onSave={validValues => onSave(parseRepeatValues(validValues))}
      onClose={onClose}
    >
      {notice}
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        {...bindChoice('frequency')}
      />
      <PickerField
        control={control}
        name="interval"
        label="How often"
        options={buildIntervalOptions(values.frequency)}
      />
      {values.frequency === 'weekly' && (
        <WeekdayPicker firstDay={firstDay} {...bindChoice('weekdays')} />
      )}
      {values.frequency === 'monthly' && (
        <PickerField
          control={control}
          name="monthlyMode"
          label="Day of the month"
          options={['date', 'weekday'].map(value => ({
            value,
            label: `On ${describeMonthlyMode(value, firstDay)}`,
          }))}
        />
      )}
      <FieldFrame label="Ends">
        <SegmentedControl
          label="Ends"
          options={END_OPTIONS}
          {...bindChoice('end')}
        />
      </FieldFrame>
      {values.end === 'until' && (
        <DateField
          control={control}
          name="until"
          label="Last day"
          timeZone={timeZone}
          minimumDate={addDays(firstDay, 1)}
        />
      )}
      {values.end === 'count' && (
        <TextField
          control={control}
          name="count"
          label="Number of visits"
          hint="Counting this one."
          inputMode="numeric"
          returnKeyType="done"
          rules={{
            validate: (text, { end }) =>
              end === 'count'
                ? validateWholeNumber(text, 2, MAX_RECURRENCE_COUNT)
                : undefined,
          }}
        />
      )}
    </FormSheet>
  );
};

export default RepeatSheet;
