import { StyleSheet, View } from 'react-native';
import { AppText, SplitRow } from '../../../Control';
import { formatLineQuantity } from '../../../Core/documentText';
import { useMoney } from '../../../Hooks/useMoney';

const SuggestedLine = ({ lineItem }) => {
  const { organisation } = useMoney();

  return (
    <SplitRow>
      <View style={styles.description}>
        <AppText>{lineItem.description}</AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {formatLineQuantity(lineItem, organisation)}
      </AppText>
    </SplitRow>
  );
};

const styles = StyleSheet.create({
  description: { flexShrink: 1 },
});

export default SuggestedLine;
