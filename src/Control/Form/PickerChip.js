import ChipContent from '../ChipContent';
import OptionPicker from './OptionPicker';

/** A chip that shows the chosen one of options and opens the system picker. */
const PickerChip = ({ label, icon, options, value, onChange }) => (
  <OptionPicker
    label={label}
    options={options}
    value={value}
    onChange={onChange}
  >
    <ChipContent
      label={options.find(option => option.value === value)?.label ?? label}
      icon={icon}
      trailingIcon="chevron-down"
    />
  </OptionPicker>
);

export default PickerChip;
