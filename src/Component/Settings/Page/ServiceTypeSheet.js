import { useForm } from 'react-hook-form';
import { FormSheet, TextField } from '../../../Control';
import { MAX_NAME_LENGTH, validateLength } from '../../../Core/limits';
import { normaliseText } from '../../../Core/search';

const validateName = (name, otherNames) => {
  if (name === '') {
    return 'Enter a name.';
  }
  if (
    otherNames.some(
      otherName => normaliseText(otherName) === normaliseText(name),
    )
  ) {
    return 'That service type is already in the list.';
  }
  return validateLength(name, MAX_NAME_LENGTH);
};

/** Renames `name`, or adds a type when it is ''. onSave(name) may reject with a message for the user. */
const ServiceTypeSheet = ({ name, otherNames, onSave, onClose }) => {
  const form = useForm({ defaultValues: { name } });

  return (
    <FormSheet
      form={form}
      title={name ? 'Rename service type' : 'New service type'}
      submitLabel="Save"
      onSave={values => onSave(values.name.trim())}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        rules={{ validate: text => validateName(text.trim(), otherNames) }}
        autoFocus
        returnKeyType="done"
      />
    </FormSheet>
  );
};

export default ServiceTypeSheet;
