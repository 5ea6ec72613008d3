import { AppText, ListRow } from '../../../Control';
import { formatLineQuantity } from '../../../Core/documentText';
import { calculateLineTotalCents, isLineTaxable } from '../../../Core/totals';
import { useMoney } from '../../../Hooks/useMoney';

const LineItemRow = ({ lineItem, onPress }) => {
  const { organisation, formatMoney } = useMoney();
  const amount = formatMoney(calculateLineTotalCents(lineItem));
  const quantity = formatLineQuantity(lineItem, organisation);
  const subtitle = isLineTaxable(lineItem) ? quantity : `${quantity} · No tax`;

  return (
    <ListRow
      title={lineItem.description}
      titleVariant="body"
      subtitle={subtitle}
      trailing={<AppText>{amount}</AppText>}
      label={`${lineItem.description}, ${subtitle}, ${amount}`}
      truncates={false}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
};

export default LineItemRow;
