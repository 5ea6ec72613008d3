import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import SelectBox from './SelectBox';

/** A labelled field that opens a picker of the caller's own. */
const SelectInput = ({
  label,
  hint,
  error,
  text,
  placeholder = 'Choose',
  icon,
  disabled,
  onPress,
  style,
}) => (
  <FieldFrame label={label} hint={hint} error={error} style={style}>
    <Touchable
      role="button"
      label={`${label}, ${text || placeholder}`}
      disabled={disabled}
      onPress={onPress}
    >
      <SelectBox
        text={text}
        placeholder={placeholder}
        icon={icon}
        hasError={Boolean(error)}
        disabled={disabled}
      />
    </Touchable>
  </FieldFrame>
);

export default SelectInput;
