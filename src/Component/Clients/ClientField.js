import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SelectInput, useField } from '../../Control';
import { selectClientById } from '../../Redux/Records/recordSelectors';
import ClientPickerSheet from './ClientPickerSheet';

/** A react-hook-form field whose value is a client id. onChange receives the chosen client. */
const ClientField = ({ control, name, rules, onChange, ...inputProps }) => {
  const { field, setValue, error } = useField({ control, name, rules });
  const client = useSelector(
    state => field.value && selectClientById(state, field.value),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectClient = selectedClient => {
    setIsPickerOpen(false);
    setValue(selectedClient.id);
    onChange?.(selectedClient);
  };

  return (
    <>
      <SelectInput
        label="Client"
        text={client?.name}
        placeholder="Choose a client"
        icon="account-search-outline"
        error={error}
        onPress={() => setIsPickerOpen(true)}
        {...inputProps}
      />
      {isPickerOpen && (
        <ClientPickerSheet
          onSelect={selectClient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default ClientField;
