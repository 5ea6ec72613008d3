import { useCallback } from 'react';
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
  const markTouched = field.onBlur;

  // A submit renders every field of the form. With stable handlers, an unchanged Input is skipped.
  const handleBlur = useCallback(
    event => {
      markTouched();
      onBlur?.(event);
    },
    [markTouched, onBlur],
  );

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
