import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar, SplitRow, Touchable } from '../../../Control';
import { joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';

/** An amount with a bar that compares it with maxCents. */
const BarRow = ({ title, detail, cents, maxCents, color, onPress }) => {
  const amount = useMoney().formatMoney(cents);

  return (
    <Touchable
      role="button"
      label={joinLabel(title, detail, amount)}
      onPress={onPress}
      style={styles.row}
    >
      <SplitRow>
        <View style={styles.title}>
          <AppText numberOfLines={2}>
            {title}
            {detail && (
              <AppText variant="caption" color="textMuted">
                {` · ${detail}`}
              </AppText>
            )}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{amount}</AppText>
      </SplitRow>
      <ProgressBar fraction={cents / maxCents} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 14,
  },
  title: { flexShrink: 1 },
});

export default BarRow;
