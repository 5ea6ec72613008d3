import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../Hooks';
import { SPACING } from '../Themes';

/** Gives its children equal widths, and stacks them at large text sizes. */
const ButtonRow = ({ children, style }) => {
  const isLargeText = useIsLargeText();
  const items = Children.toArray(
    children?.type === Fragment ? children.props.children : children,
  );

  return (
    <View style={[isLargeText ? styles.column : styles.row, style]}>
      {items.map(item => (
        <View key={item.key} style={!isLargeText && styles.cell}>
          {item}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
});

export default ButtonRow;
