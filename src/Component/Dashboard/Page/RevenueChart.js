import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../Control';
import {
  calculateAxisMaximum,
  findBestDay,
  formatAxisLabel,
} from '../../../Core/dashboardRules';
import { formatDay } from '../../../Core/dateFormat';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import RevenuePlot, { getPointIndex, PLOT_HEIGHT } from './RevenuePlot';

const AxisLabel = ({ children }) => (
  <AppText variant="chip" color="textMuted" maxScale={1.2} style={styles.label}>
    {children}
  </AppText>
);

/** A line chart of points, [{day, revenueCents}]. Touching or dragging calls onSelectDay(day). */
const RevenueChart = ({ points, markedPoint, onSelectDay }) => {
  const { organisation, formatMoney } = useMoney();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const bestPoint = findBestDay(points);

  if (bestPoint.revenueCents === 0) {
    return (
      <View style={styles.empty}>
        <Icon name="chart-line" size={32} color="textMuted" />
        <AppText color="textMuted" align="center">
          No revenue in this range
        </AppText>
      </View>
    );
  }

  const maxCents = calculateAxisMaximum(bestPoint.revenueCents);
  const middleIndex = Math.floor((points.length - 1) / 2);
  const axisDays = [
    ...new Set([points[0], points[middleIndex], points.at(-1)]),
  ].map(point => formatDay(point.day, point.day));
  const selectTouchedDay = ({ nativeEvent }) =>
    onSelectDay(
      points[getPointIndex(nativeEvent.locationX, points.length, width)].day,
    );

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.valueAxis}>
        {[maxCents, maxCents / 2, 0].map(cents => (
          <AxisLabel key={cents}>
            {formatAxisLabel(cents, organisation)}
          </AxisLabel>
        ))}
      </View>
      <View style={styles.plotColumn}>
        <View
          accessible
          role="img"
          aria-label={`Chart of revenue by day, ${axisDays[0]} to ${axisDays.at(-1)}. The best day was ${formatDay(bestPoint.day, today)}, with ${formatMoney(bestPoint.revenueCents)}.`}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedDay}
          onResponderMove={selectTouchedDay}
          style={styles.plot}
        >
          {width > 0 && (
            <RevenuePlot
              values={points.map(point => point.revenueCents)}
              maxValue={maxCents}
              markedIndex={points.indexOf(markedPoint)}
              width={width}
            />
          )}
        </View>
        <View aria-hidden style={styles.dayAxis}>
          {axisDays.map(day => (
            <AxisLabel key={day}>{day}</AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  empty: {
    minHeight: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  chart: { flexDirection: 'row' },
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  plotColumn: { flex: 1 },
  // box-only keeps locationX relative to this view.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  dayAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  label: { fontWeight: '400' },
});

export default RevenueChart;
