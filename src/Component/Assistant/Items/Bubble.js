import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../../../Themes';

const Bubble = ({ isOwn = false, style, ...viewProps }) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.reply, style]}
      {...viewProps}
    />
  );
};

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card + 2,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.primary,
  },
  reply: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.card,
  },
}));

export default Bubble;
