import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, SegmentedControl, TabHeader } from '../../../Control';
import { formatDayAs } from '../../../Core/dateFormat';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';
import DatePickerSheet from './DatePickerSheet';
import WeekStrip from './WeekStrip';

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
  const calendarProps = { day, assigneeFilter, onSelectDay };

  return (
    <TabHeader
      title={formatDayAs(day, isThisYear ? 'MMMM' : 'MMM YYYY')}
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
});

export default ScheduleHeader;
