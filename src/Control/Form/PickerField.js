import FieldFrame from './FieldFrame';
import OptionPicker from './OptionPicker';
import SelectBox from './SelectBox';
import { useField } from './useField';

/** options is [{ value, label }]. */
const PickerField = ({
  label,
  hint,
  options,
  placeholder = 'Choose',
  disabled,
  style,
  ...fieldProps
}) => {
  const { field, setValue, error } = useField(fieldProps);
  const text = options.find(option => option.value === field.value)?.label;

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <OptionPicker
        label={label}
        options={options}
        value={field.value}
        placeholder={placeholder}
        disabled={disabled}
        onChange={setValue}
      >
        <SelectBox
          text={text}
          placeholder={placeholder}
          hasError={Boolean(error)}
          disabled={disabled}
        />
      </OptionPicker>
    </FieldFrame>
  );
};

export default PickerField;
