import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '../../../Control';
import {
  calculateChangePercent,
  findBestDay,
} from '../../../Core/dashboardRules';
import { formatDayAs } from '../../../Core/dateFormat';
import { joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';
import HeadlineAmount from '../../Documents/Items/HeadlineAmount';
import { getChangeAppearance } from '../changeAppearance';
import RevenueChart from './RevenueChart';
import RevenueListSheet from './RevenueListSheet';

const RevenueCard = ({ dashboard }) => {
  const { revenueByDay, revenueCents, previous } = dashboard;
  const { formatMoney } = useMoney();
  const [selectedDay, setSelectedDay] = useState(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const amount = formatMoney(revenueCents);
  const percent = calculateChangePercent(revenueCents, previous.revenueCents);
  const change = percent === null ? null : getChangeAppearance(percent);
  const selectedPoint = revenueByDay.find(point => point.day === selectedDay);
  const shownPoint = selectedPoint ?? findBestDay(revenueByDay);
  const shownDay = formatDayAs(shownPoint.day, 'ddd, MMM D');

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={joinLabel(
          `Revenue collected ${amount}`,
          change?.spokenText,
        )}
      >
        <HeadlineAmount
          label="Revenue collected"
          amount={amount}
          chip={
            change && {
              label: change.text,
              icon: change.icon,
              tone: change.tone,
            }
          }
        />
      </View>
      <RevenueChart
        points={revenueByDay}
        markedPoint={shownPoint}
        onSelectDay={setSelectedDay}
      />
      {revenueCents > 0 && (
        <View style={styles.readout}>
          <AppText variant="caption" color="textMuted">
            {selectedPoint ? `${shownDay} · ` : `Best: ${shownDay} · `}
            <AppText variant="labelStrong">
              {formatMoney(shownPoint.revenueCents)}
            </AppText>
          </AppText>
          <Button
            variant="text"
            size="small"
            label="By day"
            onPress={() => setIsListOpen(true)}
          />
        </View>
      )}
      {isListOpen && (
        <RevenueListSheet
          dashboard={dashboard}
          onSelectDay={setSelectedDay}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});

export default RevenueCard;
