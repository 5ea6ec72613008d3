import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../Themes';
import AppText from './AppText';
import Icon from './Icon';

/** The visible pill of Chip and PickerChip, padded to a 48-point touch target. */
const ChipContent = ({ label, icon, trailingIcon, selected = false }) => {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';

  return (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        maxScale={1.6}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  pill: {
    minHeight: 36,
    minWidth: 48,
    marginVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));

export default ChipContent;
