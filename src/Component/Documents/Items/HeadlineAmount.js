import { StyleSheet, View } from 'react-native';

import { AppText, SplitRow, StatusChip } from '../../../Control';
import { useIsLargeText } from '../../../Hooks';
import { SPACING } from '../../../Themes';

/** A card's main amount under its label. chip is the props of a StatusChip, which large text moves below the amount. */
const HeadlineAmount = ({ label, amount, chip }) => {
  const isLargeText = useIsLargeText();
  return (
    <View>
      <SplitRow>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        {chip && !isLargeText && <StatusChip {...chip} />}
      </SplitRow>
      <AppText variant="display">{amount}</AppText>
      {chip && isLargeText && <StatusChip {...chip} style={styles.chip} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});

export default HeadlineAmount;
