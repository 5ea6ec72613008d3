import { useForm, useFormState } from 'react-hook-form';
import { Button, Sheet, TextField } from '../../../Control';
import { CLIENT_RULES } from '../../../Core/clientForm';
import AddressFields from './AddressFields';

/** Edits one additional address. onRemove is absent for a new one. */
const AddressSheet = ({ values, onSave, onRemove, onClose }) => {
  const form = useForm({ defaultValues: values });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Sheet
      title={onRemove ? 'Edit address' : 'Add address'}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {onRemove && (
            <Button variant="danger" label="Remove" onPress={onRemove} />
          )}
          <Button label="Done" onPress={form.handleSubmit(onSave)} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Rental, shop, cabin"
        rules={CLIENT_RULES.label}
      />
      <AddressFields form={form} isRequired />
    </Sheet>
  );
};

export default AddressSheet;
