import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../Control';
import { listSubtotalRows } from '../../Core/documentText';
import { calculateSubtotalCents } from '../../Core/totals';
import { SPACING } from '../../Themes';
import AmountRow from './Items/AmountRow';
import LineItemRow from './Items/LineItemRow';

const listSummaryRows = (lineItems, totals) =>
  totals
    ? [
        ...listSubtotalRows(totals),
        { label: 'Total', cents: totals.totalCents, isStrong: true },
      ]
    : [
        {
          label: 'Subtotal',
          cents: calculateSubtotalCents(lineItems),
          isStrong: true,
        },
      ];

/** Lines and their subtotal. With `totals` (an invoice or estimate) it also shows discount, tax, deposit and total. */
const LineItemsCard = ({ lineItems, totals, onLinePress }) => (
  <ListCard>
    {lineItems.map(lineItem => (
      <LineItemRow
        key={lineItem.id}
        lineItem={lineItem}
        onPress={onLinePress && (() => onLinePress(lineItem))}
      />
    ))}
    <View style={styles.summary}>
      {listSummaryRows(lineItems, totals).map(row => (
        <AmountRow key={row.label} {...row} />
      ))}
    </View>
  </ListCard>
);

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
});

export default LineItemsCard;
