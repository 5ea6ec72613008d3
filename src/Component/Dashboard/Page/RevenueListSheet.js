import { StyleSheet } from 'react-native';

import { GroupedList, Sheet } from '../../../Control';
import { findBestDay, formatPeriod } from '../../../Core/dashboardRules';
import { formatRelativeDay } from '../../../Core/dateFormat';
import { useToday } from '../../../Hooks/useToday';
import BarRow from '../Items/BarRow';

/** The chart as text: the days with revenue, latest first. */
const RevenueListSheet = ({ dashboard, onSelectDay, onClose }) => {
  const today = useToday();
  const { revenueByDay } = dashboard;
  const maxCents = findBestDay(revenueByDay).revenueCents;

  const renderDay = ({ day, revenueCents }) => (
    <BarRow
      title={formatRelativeDay(day, today)}
      cents={revenueCents}
      maxCents={maxCents}
      onPress={() => {
        onSelectDay(day);
        onClose();
      }}
    />
  );

  return (
    <Sheet
      title="Revenue by day"
      subtitle={formatPeriod(dashboard, today)}
      scrollable={false}
      onClose={onClose}
    >
      <GroupedList
        data={revenueByDay.filter(point => point.revenueCents > 0).reverse()}
        keyExtractor={point => point.day}
        renderItem={renderDay}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0, paddingTop: 0 },
});

export default RevenueListSheet;
