import FieldFrame from './FieldFrame';
import OptionPicker from './OptionPicker';
import SelectBox from './SelectBox';
import { useField } from './useField';

/** options is [{ value, label }]. */
const PickerField = ({
  label,
  options,
  placeholder = 'Choose',
  ...fieldProps
}) => {
  const { field, setValue, error } = useField(fieldProps);
  const text = options.find(option => option.value === field.value)?.label;

  return (
    <FieldFrame label={label} error={error}>
      <OptionPicker
        label={label}
        options={options}
        value={field.value}
        placeholder={placeholder}
        onChange={setValue}
      >
        <SelectBox
          text={text}
          placeholder={placeholder}
          hasError={Boolean(error)}
        />
      </OptionPicker>
    </FieldFrame>
  );
};

export default PickerField;
