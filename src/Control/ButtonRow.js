import { Children, cloneElement, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../Hooks';
import { SPACING } from '../Themes';
import Button from './Button';

/** Makes a Button as tall as its neighbour, whose label may wrap. */
const stretchButton = item =>
  item.type === Button
    ? cloneElement(item, { style: [styles.button, item.props.style] })
    : item;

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
          {stretchButton(item)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});

export default ButtonRow;
