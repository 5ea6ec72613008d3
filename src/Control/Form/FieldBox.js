import { View } from 'react-native';
import { createStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../Themes';

/** The outlined box of a field. */
const FieldBox = ({
  isFocused = false,
  hasError = false,
  disabled = false,
  style,
  ...viewProps
}) => {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.box,
        (isFocused || hasError) && styles.emphasised,
        hasError && styles.invalid,
        disabled && styles.disabled,
        style,
      ]}
      {...viewProps}
    />
  );
};

const useStyles = createStyles(colors => ({
  box: {
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  // The padding gives up what the border gains, so the text does not move.
  emphasised: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
}));

export default FieldBox;
