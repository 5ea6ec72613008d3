import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../Context';
import { Button, Notice, TextField } from '../../../Control';
import { CLIENT_RULES } from '../../../Core/clientForm';
import { formatCoordinates, parseCoordinates } from '../../../Core/coordinates';
import { SPACING } from '../../../Themes';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The address, accessNotes and coordinates fields of form, a useForm result. */
const AddressFields = ({ form, isRequired = false }) => {
  const { control, getValues, setValue, formState } = form;
  const { location } = usePlatform();
  const [locationStatus, setLocationStatus] = useState(null);

  // Stored coordinates belong to the stored address. Newly entered ones are kept.
  const handleAddressChange = address => {
    const { address: storedAddress, coordinates: storedCoordinates } =
      formState.defaultValues;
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

  const fillPosition = async () => {
    setLocationStatus('locating');
    try {
      if ((await location.requestPermission()) !== 'granted') {
        setLocationStatus('denied');
        return;
      }
      setCoordinates(await location.getPosition());
      setLocationStatus(null);
    } catch {
      setLocationStatus('failed');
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
      <View>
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
        <Button
          variant="text"
          size="small"
          icon="crosshairs-gps"
          label="Use my location"
          loading={locationStatus === 'locating'}
          onPress={fillPosition}
          style={styles.locationButton}
        />
      </View>
      {locationStatus === 'denied' && (
        <Notice
          tone="danger"
          message="Tallyvan isn't allowed to use your location."
          actionLabel="Open phone settings"
          onAction={() => {
            setLocationStatus(null);
            location.openSettings();
          }}
        />
      )}
      {locationStatus === 'failed' && (
        <Notice
          tone="danger"
          message="Couldn't find your location. Try again outdoors."
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  locationButton: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
});

export default AddressFields;
