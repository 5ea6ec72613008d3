import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Sheet, TextField } from '../../../Control';
import { saveServerUrl } from '../../../Redux/Preferences/preferences';

const ServerSheet = ({ serverUrl, onClose }) => {
  const dispatch = useDispatch();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { address: serverUrl ?? '' },
  });

  const save = handleSubmit(async ({ address }) => {
    try {
      await dispatch(saveServerUrl(address));
      onClose();
    } catch (error) {
      setError('address', { message: error.message });
    }
  });

  return (
    <Sheet
      title="Your business's server"
      footer={<Button label="Save" onPress={save} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="address"
        label="Server address"
        hint="The address of your business's Tallyvan website. Your administrator has it."
        placeholder="tallyvan.yourbusiness.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
};

export default ServerSheet;
