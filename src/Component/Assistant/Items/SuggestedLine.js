import { StyleSheet, View } from 'react-native';
import { AppText, SplitRow } from '../../../Control';
import { formatDecimal } from '../../../Core/decimal';
import { useMoney } from '../../../Hooks/useMoney';

const SuggestedLine = ({ lineItem }) => {
  const { formatMoney } = useMoney();

  return (
    <SplitRow>
      <View style={styles.description}>
        <AppText>{lineItem.description}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {`${formatDecimal(lineItem.quantity)} × ${formatMoney(lineItem.unitPriceCents)}`}
      </AppText>
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
});

export default SuggestedLine;
