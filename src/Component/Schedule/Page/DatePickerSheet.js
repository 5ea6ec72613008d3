import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Button, Sheet } from '../../../Control';
import { useToday } from '../../../Hooks/useToday';
import { useColors } from '../../../Themes';
import MonthDay from '../Items/MonthDay';
import MonthHeader from '../Items/MonthHeader';
import { useMarkedDates } from '../useMarkedDates';

const DatePickerSheet = ({ day, assigneeFilter, onSelectDay, onClose }) => {
  const colors = useColors();
  const today = useToday();
  const [visibleDay, setVisibleDay] = useState(day);
  const markedDates = useMarkedDates({
    centreDay: `${visibleDay.slice(0, 7)}-16`,
    dayRadius: 15,
    selectedDay: day,
    assigneeFilter,
  });
  const chooseDay = chosenDay => {
    onSelectDay(chosenDay);
    onClose();
  };

  return (
    <Sheet
      title="Go to date"
      onClose={onClose}
      footer={
        <Button
          label="Today"
          variant="secondary"
          onPress={() => chooseDay(today)}
        />
      }
    >
      <Calendar
        key={colors.card}
        initialDate={day}
        hideExtraDays
        style={styles.calendar}
        customHeader={MonthHeader}
        dayComponent={MonthDay}
        markedDates={markedDates}
        theme={{ calendarBackground: colors.card, weekVerticalMargin: 1 }}
        onMonthChange={date => setVisibleDay(date.dateString)}
        onDayPress={date => chooseDay(date.dateString)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // The height of six weeks, so that the arrows stay still between months.
  calendar: { minHeight: 374 },
});

export default DatePickerSheet;
