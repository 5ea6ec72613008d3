import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../Hooks';
import { SPACING } from '../Themes';

/** Pushes its children to both ends of a row, and stacks them at large text sizes. */
const SplitRow = ({ style, ...viewProps }) => (
  <View
    style={[useIsLargeText() ? styles.column : styles.row, style]}
    {...viewProps}
  />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  column: { alignItems: 'flex-start', gap: SPACING.xs },
});

export default SplitRow;
