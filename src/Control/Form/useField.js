import { useController } from 'react-hook-form';

/** useController with the error as text, and onChange called after each change. */
export const useField = ({ control, name, rules, onChange }) => {
  const { field, fieldState } = useController({ control, name, rules });
  const setFieldValue = field.onChange;

  const setValue = value => {
    setFieldValue(value);
    onChange?.(value);
  };

  return { field, setValue, error: fieldState.error?.message };
};
