import { ActivityIndicator } from 'react-native';
import { usePressGuard } from '../Hooks';
import {
  createStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useColors,
} from '../Themes';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Buttons sit in footers that do not scroll; larger labels would leave no room for the form.
const MAX_LABEL_SCALE = 2;

const VARIANT_COLORS = {
  primary: { surface: 'primary', content: 'onPrimary' },
  secondary: { surface: 'infoSurface', content: 'info' },
  danger: { surface: 'dangerSurface', content: 'danger' },
  text: { surface: 'transparent', content: 'primary' },
};

const getVariantColors = (variant, disabled) => {
  if (!disabled) {
    return VARIANT_COLORS[variant];
  }
  const surface = variant === 'text' ? 'transparent' : 'neutralSurface';
  return { surface, content: 'neutral' };
};

/** onPress may return a promise; a double tap runs it once. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  disabled = false,
  loading = false,
  onPress,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const { handlePress, isLocked } = usePressGuard(onPress);
  const { surface, content } = getVariantColors(variant, disabled);

  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading || isLocked}
      onPress={handlePress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        variant === 'text' && styles.textButton,
        { backgroundColor: colors[surface] },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!loading && icon && <Icon name={icon} color={content} />}
      <AppText
        variant="bodyStrong"
        color={content}
        align="center"
        maxScale={MAX_LABEL_SCALE}
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStyles(() => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.field },
  textButton: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    gap: 6,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15, lineHeight: 20 },
}));

export default Button;
