import { AppText, ListRow } from '../../Control';
import { joinLabel } from '../../Core/text';
import { useMoney } from '../../Hooks/useMoney';
import SyncMark, { useSyncLabel } from '../Sync/SyncMark';

const PriceBookRow = ({ item, onPress }) => {
  const price = useMoney().formatMoney(item.unitPriceCents);
  const syncLabel = useSyncLabel(item.id);
  const subtitle = item.taxable ? undefined : 'No tax';

  return (
    <ListRow
      title={item.description}
      titleVariant="body"
      subtitle={subtitle}
      trailing={<AppText variant="bodyStrong">{price}</AppText>}
      label={joinLabel(item.description, subtitle, syncLabel, price)}
      onPress={onPress}
    >
      <SyncMark recordId={item.id} />
    </ListRow>
  );
};

export default PriceBookRow;
