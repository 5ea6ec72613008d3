import { useCallback } from 'react';
import { useController } from 'react-hook-form';

/** useController with the error as text, and onChange called after each change. */
export const useField = ({ control, name, rules, onChange }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const setFieldValue = field.onChange;

  const setValue = useCallback(
    value => {
      setFieldValue(value);
      onChange?.(value);
    },
    [onChange, setFieldValue],
  );

  return { field, setValue, error: fieldState.error?.message };
};
