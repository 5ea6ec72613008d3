import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  Button,
  ButtonRow,
  Card,
  confirmAction,
  Notice,
  showToast,
} from '../../../Control';
import {
  describeChange,
  describeFailure,
  formatChangeCount,
} from '../../../Core/changeDescription';
import { listEditableFields } from '../../../Core/changeFields';
import {
  selectChangesHeldBy,
  selectDescriptionContext,
} from '../../../Redux/Queue/queueSelectors';
import {
  canConvertToNote,
  convertChangeToNote,
  discardChange,
  retryChange,
} from '../../../Redux/Queue/reviewThunks';
import { ROUTES } from '../../../routeNames';
import { useAction } from '../../../Hooks/useAction';
import ChangeSummary from './ChangeSummary';

const FlaggedChangeCard = ({ change, onEdit }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const context = useSelector(selectDescriptionContext);
  const heldCount = useSelector(
    state => selectChangesHeldBy(state, change).length,
  );
  const isRejected = change.status === 'rejected';
  const invoiceId = change.error?.existingInvoiceId;

  const handleDiscard = async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message:
        heldCount > 0
          ? `It will never sync, and neither will ${formatChangeCount(heldCount)} waiting for it.`
          : 'It will be removed from this phone and never synced.',
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(discardChange(change.id));
    }
  };

  const handleConvert = () =>
    runAction(convertChangeToNote(change.id), () =>
      showToast({ message: 'Added to the job as a note' }),
    );

  return (
    <Card>
      <ChangeSummary description={describeChange(change, context)} />
      <Notice
        tone="warning"
        message={describeFailure(change)}
        actionLabel={invoiceId && 'Open the existing invoice'}
        onAction={() =>
          navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId })
        }
      />
      <ButtonRow>
        <Button
          size="small"
          variant="secondary"
          label="Retry"
          onPress={() => runAction(retryChange(change.id))}
        />
        {isRejected && listEditableFields(change).length > 0 && (
          <Button
            size="small"
            variant="secondary"
            label="Edit"
            onPress={() => onEdit(change)}
          />
        )}
        {isRejected && (
          <Button
            size="small"
            variant="danger"
            label="Discard"
            onPress={handleDiscard}
          />
        )}
      </ButtonRow>
      {canConvertToNote(change) && (
        <Button
          size="small"
          variant="text"
          icon="note-plus-outline"
          label="Add to the job as a note"
          onPress={handleConvert}
        />
      )}
    </Card>
  );
};

export default FlaggedChangeCard;
