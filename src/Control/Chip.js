import ChipContent from './ChipContent';
import Touchable from './Touchable';

const Chip = ({ label, icon, trailingIcon, selected, ...touchableProps }) => (
  <Touchable
    label={label}
    {...(selected !== undefined && {
      role: 'checkbox',
      'aria-checked': selected,
    })}
    {...touchableProps}
  >
    <ChipContent
      label={label}
      icon={icon}
      trailingIcon={trailingIcon}
      selected={selected}
    />
  </Touchable>
);

export default Chip;
