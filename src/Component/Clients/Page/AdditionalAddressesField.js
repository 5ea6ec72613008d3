import { useState } from 'react';
import { ListCard, ListRow, useField } from '../../../Control';
import { createId } from '../../../Core/changes';
import {
  buildAddressValues,
  MAX_ADDRESS_COUNT,
} from '../../../Core/clientForm';
import AddressSheet from './AddressSheet';

const AdditionalAddressesField = ({ control }) => {
  const { field, setValue } = useField({
    control,
    name: 'additionalAddresses',
  });
  const [editedAddress, setEditedAddress] = useState(null);
  const addresses = field.value;
  const isEdited = address => address.id === editedAddress?.id;
  const isExisting = addresses.some(isEdited);

  const applyAddresses = nextAddresses => {
    setValue(nextAddresses);
    setEditedAddress(null);
  };
  const saveAddress = values =>
    applyAddresses(
      isExisting
        ? addresses.map(address => (isEdited(address) ? values : address))
        : [...addresses, values],
    );
  const removeAddress = () =>
    applyAddresses(addresses.filter(address => !isEdited(address)));

  return (
    <>
      <ListCard>
        {addresses.map(address => (
          <ListRow
            key={address.id}
            icon="map-marker-outline"
            title={address.label || address.address}
            subtitle={address.label && address.address}
            hasChevron
            onPress={() => setEditedAddress(address)}
          />
        ))}
        {addresses.length < MAX_ADDRESS_COUNT && (
          <ListRow
            icon="plus"
            title="Add another address"
            tone="primary"
            onPress={() =>
              setEditedAddress(buildAddressValues({ id: createId() }))
            }
          />
        )}
      </ListCard>
      {editedAddress && (
        <AddressSheet
          values={editedAddress}
          onSave={saveAddress}
          onRemove={isExisting ? removeAddress : undefined}
          onClose={() => setEditedAddress(null)}
        />
      )}
    </>
  );
};

export default AdditionalAddressesField;
