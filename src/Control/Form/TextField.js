import Input from './Input';
import { useField } from './useField';

const TextField = ({
  control,
  name,
  rules,
  onChange,
  onBlur,
  ...inputProps
}) => {
  const { field, setValue, error } = useField({
    control,
    name,
    rules,
    onChange,
  });
  const { ref, value, onBlur: markTouched } = field;

  const handleBlur = event => {
    markTouched();
    onBlur?.(event);
  };

  return (
    <Input
      ref={ref}
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
};

export default TextField;
