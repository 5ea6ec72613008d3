import { StyleSheet } from 'react-native';

import { Sheet } from '../../../Control';
import { formatPeriod } from '../../../Core/dashboardRules';
import { formatRelativeDay } from '../../../Core/dateFormat';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import AmountRow from '../../LineItems/Items/AmountRow';

/** The chart as text: the days with revenue, latest first. */
const RevenueListSheet = ({ dashboard, onClose }) => {
  const today = useToday();
  const points = dashboard.revenueByDay
    .filter(point => point.revenueCents > 0)
    .reverse();

  return (
    <Sheet
      title="Revenue by day"
      subtitle={formatPeriod(dashboard, today)}
      contentStyle={styles.content}
      onClose={onClose}
    >
      <AmountRow label="Total" cents={dashboard.revenueCents} isStrong />
      {points.map(({ day, revenueCents }) => (
        <AmountRow
          key={day}
          label={formatRelativeDay(day, today)}
          cents={revenueCents}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.md } });

export default RevenueListSheet;
