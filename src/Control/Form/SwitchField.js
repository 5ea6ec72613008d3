import SwitchRow from './SwitchRow';
import { useField } from './useField';

const SwitchField = ({ control, name, rules, onChange, ...rowProps }) => {
  const { field, setValue } = useField({ control, name, rules, onChange });
  return (
    <SwitchRow value={Boolean(field.value)} onChange={setValue} {...rowProps} />
  );
};

export default SwitchField;
