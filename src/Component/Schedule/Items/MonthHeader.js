import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../../Control';
import { WEEKDAY_NAMES } from '../../../Core/recurrence';
import { SPACING } from '../../../Themes';

/** A `customHeader` for Calendar, whose own arrows have no labels. month is an XDate. */
const MonthHeader = ({ month, addMonth }) => (
  <>
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        color="primary"
        onPress={() => addMonth(-1)}
      />
      <AppText
        variant="headline"
        maxScale={1.6}
        align="center"
        style={styles.cell}
      >
        {month.toString('MMMM yyyy')}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next month"
        color="primary"
        onPress={() => addMonth(1)}
      />
    </View>
    <View aria-hidden style={styles.row}>
      {WEEKDAY_NAMES.map(name => (
        <AppText
          key={name}
          variant="chip"
          color="textMuted"
          align="center"
          maxScale={1.4}
          style={styles.cell}
        >
          {name[0]}
        </AppText>
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  cell: { flex: 1 },
});

export default MonthHeader;
