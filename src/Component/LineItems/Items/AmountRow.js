import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../Control';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';

/** A label and an amount that a screen reader reads together. */
const AmountRow = ({ label, cents, isStrong = false }) => {
  const amount = useMoney().formatMoney(cents);
  const textProps = isStrong
    ? { variant: 'bodyStrong' }
    : { color: 'textMuted' };

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      style={styles.row}
    >
      <AppText {...textProps}>{label}</AppText>
      <AppText {...textProps}>{amount}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default AmountRow;
