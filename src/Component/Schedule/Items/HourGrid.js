import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../Control';
import { formatMinuteOfDay } from '../../../Core/dateFormat';
import { createStyles, SPACING } from '../../../Themes';

const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) =>
  hour === 12 ? 'Noon' : formatMinuteOfDay(hour * 60).replace(':00', ''),
);

/** The lines and labels behind the timeline. Screen readers skip it, because each block names its time. */
const HourGrid = ({ hourHeight, labelWidth }) => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { top: -hourHeight / 2 }]}
    >
      {HOUR_LABELS.map(label => (
        <View key={label} style={[styles.hour, { height: hourHeight }]}>
          <AppText
            variant="chip"
            color="textMuted"
            style={[styles.label, { width: labelWidth }]}
          >
            {label}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  hour: { flexDirection: 'row', alignItems: 'center' },
  label: { paddingRight: SPACING.sm, textAlign: 'right', fontWeight: '400' },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));

export default memo(HourGrid);
