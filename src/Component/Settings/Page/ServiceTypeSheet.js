import { useForm } from 'react-hook-form';
import { Button, Sheet, TextField } from '../../../Control';
import { MAX_NAME_LENGTH, validateLength } from '../../../Core/limits';
import { normalizeText } from '../../../Core/search';

const validateName = (name, otherNames) => {
  if (name === '') {
    return 'Enter a name.';
  }
  if (
    otherNames.some(
      otherName => normalizeText(otherName) === normalizeText(name),
    )
  ) {
    return 'That service type is already in the list.';
  }
  return validateLength(name, MAX_NAME_LENGTH);
};

/** Renames `name`, or adds a type when it is ''. onSave(name) may reject with a message for the user. */
const ServiceTypeSheet = ({ name, otherNames, onSave, onClose }) => {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name },
  });

  const save = handleSubmit(values =>
    onSave(values.name.trim()).then(onClose, ({ message }) =>
      setError('name', { message }),
    ),
  );

  return (
    <Sheet
      title={name ? 'Rename service type' : 'New service type'}
      isDirty={formState.isDirty}
      footer={<Button label="Save" onPress={save} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        rules={{ validate: text => validateName(text.trim(), otherNames) }}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
};

export default ServiceTypeSheet;
