import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../Themes';

/** With label a screen reader reads the card as one element, so it must contain no control. */
const Card = ({ label, style, children }) => {
  const styles = useStyles();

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
