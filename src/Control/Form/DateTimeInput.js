import { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatform } from '../../Context';
import SelectInput from './SelectInput';

/** A SelectInput that opens platform.DateTimePicker with pickerProps. */
const DateTimeInput = ({ pickerProps, onConfirm, ...inputProps }) => {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const handleConfirm = date => {
    setIsOpen(false);
    onConfirm(date);
  };

  return (
    <>
      <SelectInput onPress={openPicker} {...inputProps} />
      {isOpen && (
        <DateTimePicker
          label={inputProps.label}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
};

export default DateTimeInput;
