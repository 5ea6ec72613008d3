import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { createStyles } from '../../Themes';
import Button from '../Button';
import SheetFrame from '../Sheet/SheetFrame';
import Touchable from '../Touchable';

/** A Picker keyed by option index, so option values can be of any type. */
const IndexedPicker = ({
  label,
  options,
  selectedIndex,
  onChange,
  ...pickerProps
}) => (
  <Picker
    aria-label={label}
    prompt={label}
    selectedValue={String(selectedIndex)}
    onValueChange={(_, index) => onChange(options[index].value)}
    {...pickerProps}
  >
    {options.map((option, index) => (
      <Picker.Item key={index} label={option.label} value={String(index)} />
    ))}
  </Picker>
);

/** The iOS Picker is an inline wheel, so it opens in a sheet. */
const WheelPicker = ({ children, ...pickerProps }) => {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, selectedIndex } = pickerProps;
  const close = () => setIsOpen(false);

  return (
    <>
      <Touchable
        role="button"
        label={`${label}, ${options[selectedIndex].label}`}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <SheetFrame
          title={label}
          draggable={false}
          footer={<Button label="Done" onPress={close} />}
          onClose={close}
        >
          <IndexedPicker itemStyle={styles.wheelItem} {...pickerProps} />
        </SheetFrame>
      )}
    </>
  );
};

/** Elsewhere the Picker opens its own dialog, so it lies unseen over children. */
const DialogPicker = ({ children, ...pickerProps }) => {
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden>{children}</View>
      <IndexedPicker style={styles.overlay} {...pickerProps} />
    </View>
  );
};

/** Makes children open the system picker for options: [{ value, label }]. */
const OptionPicker = ({
  options,
  value,
  placeholder = 'Choose',
  ...pickerProps
}) => {
  const SystemPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  const selectedIndex = options.findIndex(option => option.value === value);

  return (
    <SystemPicker
      options={
        selectedIndex < 0
          ? [{ value, label: placeholder }, ...options]
          : options
      }
      selectedIndex={Math.max(selectedIndex, 0)}
      {...pickerProps}
    />
  );
};

const useStyles = createStyles(colors => ({
  wheelItem: { color: colors.text },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
}));

export default OptionPicker;
