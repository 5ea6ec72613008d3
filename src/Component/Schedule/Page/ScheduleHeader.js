import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, SegmentedControl, TabHeader } from '../../../Control';
import { formatDayAs } from '../../../Core/dateFormat';
import { useTextWidth } from '../../../Hooks/useTextWidth';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import DatePickerSheet from './DatePickerSheet';
import WeekStrip from './WeekStrip';

const MIN_LONG_TITLE_WIDTH = 375;
const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
];

const ScheduleHeader = ({
  day,
  view,
  assigneeFilter,
  onSelectDay,
  onChangeView,
}) => {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  // A long month name must leave room for the today button.
  const hasRoom = useTextWidth() >= MIN_LONG_TITLE_WIDTH;
  const monthPattern = hasRoom ? 'MMMM' : 'MMM';
  const calendarProps = { day, assigneeFilter, onSelectDay };

  return (
    <TabHeader
      title={formatDayAs(day, isThisYear ? monthPattern : 'MMM YYYY')}
      titleHint="choose a date"
      onTitlePress={() => setIsPickerOpen(true)}
      style={styles.header}
      actions={
        <>
          {day !== today && (
            <IconButton
              icon="calendar-today"
              label="Go to today"
              color="onHeader"
              onPress={() => onSelectDay(today)}
            />
          )}
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={onChangeView}
            onHeader
            style={styles.viewControl}
          />
        </>
      }
    >
      <WeekStrip {...calendarProps} />
      {isPickerOpen && (
        <DatePickerSheet
          {...calendarProps}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabHeader>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm, gap: SPACING.xs },
  viewControl: { marginRight: SPACING.md },
});

export default ScheduleHeader;
