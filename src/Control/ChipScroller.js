import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../Themes';

/** A horizontally scrolling row of chips, inset by the screen gutter. */
const ChipScroller = ({ style, ...scrollViewProps }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.scroller, style]}
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default ChipScroller;
