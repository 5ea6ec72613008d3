import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Sheet } from '../Control';
import { useColorMode, useColors } from '../Themes';

/** iOS has a picker view but no dialog, so the view goes in the app's sheet. */
export const DateTimePicker = ({
  mode,
  value,
  timeZone,
  label,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const colorMode = useColorMode();
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Sheet
      title={label}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={colorMode}
        accentColor={colors.primary}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
