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

  const handleBlur = event => {
    field.onBlur();
    onBlur?.(event);
  };

  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
};

export default TextField;
