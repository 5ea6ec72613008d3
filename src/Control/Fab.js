import { useBottomInset } from '../Hooks';
import { createStyles, FAB_SIZE, SPACING } from '../Themes';
import IconButton from './IconButton';

const Fab = ({ label, onPress }) => {
  const styles = useStyles();
  const bottom = useBottomInset() + SPACING.lg;

  return (
    <IconButton
      icon="plus"
      label={label}
      size={28}
      color="onPrimary"
      onPress={onPress}
      style={[styles.fab, { bottom }]}
    />
  );
};

const useStyles = createStyles(colors => ({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    minWidth: FAB_SIZE,
    minHeight: FAB_SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadowStrong}`,
  },
}));

export default Fab;
