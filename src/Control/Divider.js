import { View } from 'react-native';
import { createStyles, SPACING } from '../Themes';

const Divider = ({ inset = false, style }) => {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset, style]} />;
};

const useStyles = createStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));

export default Divider;
