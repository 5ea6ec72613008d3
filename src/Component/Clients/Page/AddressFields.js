import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../Control';
import { CLIENT_RULES } from '../../../Core/clientForm';
import { formatCoordinates, parseCoordinates } from '../../../Core/coordinates';
import { SPACING } from '../../../Themes';
import LocateButton from '../LocateButton';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The address, accessNotes and coordinates fields of form, a useForm result. */
const AddressFields = ({ form, isRequired = false }) => {
  const { control, getValues, setValue } = form;
  const { defaultValues } = useFormState({ control });

  // Stored coordinates belong to the stored address. Newly entered ones are kept.
  const handleAddressChange = address => {
    const { address: storedAddress, coordinates: storedCoordinates } =
      defaultValues;
    if (
      storedAddress &&
      ['', storedCoordinates].includes(getValues('coordinates'))
    ) {
      setValue(
        'coordinates',
        address === storedAddress ? storedCoordinates : '',
        SET_OPTIONS,
      );
    }
  };

  const setCoordinates = coordinates =>
    setValue('coordinates', formatCoordinates(coordinates), SET_OPTIONS);

  const shortenLink = () => {
    const coordinates = parseCoordinates(getValues('coordinates'));
    if (coordinates) {
      setCoordinates(coordinates);
    }
  };

  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        rules={isRequired ? CLIENT_RULES.requiredAddress : CLIENT_RULES.address}
        autoCapitalize="words"
        onChange={handleAddressChange}
      />
      <TextField
        control={control}
        name="accessNotes"
        label="Access notes"
        placeholder="Gate code, parking, pets"
        rules={CLIENT_RULES.notes}
        multiline
      />
      <TextField
        control={control}
        name="coordinates"
        label="Map location"
        placeholder="Coordinates or a link"
        rules={CLIENT_RULES.coordinates}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onBlur={shortenLink}
      />
      <LocateButton
        variant="text"
        label="Use my location"
        onPosition={setCoordinates}
        style={styles.locationButton}
      />
    </>
  );
};

const styles = StyleSheet.create({
  locationButton: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.md,
  },
});

export default AddressFields;
