import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. For long lists use GroupedList. */
const ListCard = ({ children, style }) => (
  <Card style={[styles.card, style]}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
});

export default ListCard;
