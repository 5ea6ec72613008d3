import Chip from './Chip';
import ChipScroller from './ChipScroller';

/** A single choice among options: [{ value, label, icon? }]. */
const FilterChips = ({ label, options, value, onChange, style }) => (
  <ChipScroller role="radiogroup" aria-label={label} style={style}>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipScroller>
);

export default FilterChips;
