import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { SelectInput, useField } from '../../../Control';
import {
  describeRecurrence,
  validateRecurrence,
} from '../../../Core/recurrence';
import RepeatSheet from './RepeatSheet';

const RepeatField = ({ firstDay }) => {
  const { control } = useFormContext();
  const [isOpen, setIsOpen] = useState(false);
  const { field, setValue, error } = useField({
    control,
    name: 'recurrence',
    rules: {
      validate: (value, values) => validateRecurrence(value, values.startDay),
    },
  });

  return (
    <>
      <SelectInput
        label="Repeat"
        icon="repeat"
        text={
          field.value
            ? describeRecurrence(field.value, firstDay)
            : 'Does not repeat'
        }
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RepeatSheet
          recurrence={field.value}
          firstDay={firstDay}
          onSave={setValue}
          onRemove={() => {
            setValue(null);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default RepeatField;
