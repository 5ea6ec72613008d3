import { useSelector } from 'react-redux';

import { AppText, ListRow, StatusChip } from '../../../Control';
import { formatDocumentNumber } from '../../../Core/documents';
import { joinLabel } from '../../../Core/text';
import { useMoney } from '../../../Hooks/useMoney';
import { selectClientById } from '../../../Redux/Records/recordSelectors';
import SyncMark, { useSyncLabel } from '../../Sync/SyncMark';

/** The row of an invoice or estimate. Without showsClient its title is the number. */
const DocumentRow = ({
  document,
  details,
  statusChip,
  showsClient,
  onPress,
}) => {
  const amount = useMoney().formatMoney(document.totalCents);
  const clientName = useSelector(state =>
    showsClient ? selectClientById(state, document.clientId)?.name : undefined,
  );
  const syncLabel = useSyncLabel(document.id);
  const [title, ...subtitleParts] = [
    clientName,
    formatDocumentNumber(document),
    ...details,
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={subtitleParts.join(' · ')}
      label={joinLabel(
        title,
        ...subtitleParts,
        syncLabel,
        amount,
        statusChip.label,
      )}
      trailing={
        <>
          <AppText
            variant="bodyStrong"
            color={document.status === 'void' ? 'textMuted' : 'text'}
          >
            {amount}
          </AppText>
          <StatusChip {...statusChip} />
        </>
      }
      onPress={onPress}
    >
      <SyncMark recordId={document.id} />
    </ListRow>
  );
};

export default DocumentRow;
