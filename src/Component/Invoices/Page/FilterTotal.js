import { StyleSheet, View } from 'react-native';

import {
  CACHED_DAY_COUNT,
  calculateFilterTotalCents,
} from '../../../Core/invoiceList';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import AmountRow from '../../LineItems/Items/AmountRow';

const TOTAL_LABELS = {
  draft: 'Total not yet sent',
  sent: 'Total due',
  partially_paid: 'Total still due',
  overdue: 'Total overdue',
  paid: `Paid, last ${CACHED_DAY_COUNT} days`,
  void: `Voided, last ${CACHED_DAY_COUNT} days`,
};

const FilterTotal = ({ filter, invoices }) => (
  <View style={styles.total}>
    <AmountRow
      label={TOTAL_LABELS[filter]}
      cents={calculateFilterTotalCents(filter, invoices, useToday())}
      isStrong
    />
  </View>
);

const styles = StyleSheet.create({
  total: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

export default FilterTotal;
