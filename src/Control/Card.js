import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../Themes';
import Touchable from './Touchable';

/** With onPress the card is one button, so it must contain no other control. */
const Card = ({ onPress, label, style, children }) => {
  const styles = useStyles();

  if (onPress) {
    return (
      <Touchable
        role="button"
        label={label}
        onPress={onPress}
        style={[styles.card, style]}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View
      style={[styles.card, style]}
      {...(label && { accessible: true, role: 'group', 'aria-label': label })}
    >
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));

export default Card;
