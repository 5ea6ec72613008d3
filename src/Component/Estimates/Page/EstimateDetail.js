import { useNavigation } from '@react-navigation/native';

import {
  Button,
  confirmAction,
  Header,
  IconButton,
  Notice,
  Screen,
} from '../../../Control';
import { formatDocumentNumber } from '../../../Core/documents';
import {
  formatEstimateCaptions,
  getEstimateDisplayStatus,
} from '../../../Core/estimateRules';
import { useAction } from '../../../Hooks/useAction';
import { useTimeZone, useToday } from '../../../Hooks/useToday';
import {
  declineEstimate,
  sendEstimate,
} from '../../../Redux/Estimates/estimateThunks';
import { ROUTES } from '../../../routeNames';
import DocumentPartyCard from '../../Documents/Page/DocumentPartyCard';
import DocumentSummaryCard from '../../Documents/Page/DocumentSummaryCard';
import MessageSection from '../../Documents/Page/MessageSection';
import { ESTIMATE_STATUS_CHIPS } from '../../Documents/statusChips';
import { useDocumentSharing } from '../../Documents/useDocumentSharing';
import LineItemsCard from '../../LineItems/LineItemsCard';
import ApprovalSection from './ApprovalSection';
import ApprovedEstimateButtons from './ApprovedEstimateButtons';

const SEND_LABELS = { draft: 'Send', declined: 'Send again', expired: 'Renew' };

const EstimateDetail = ({ estimate }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const today = useToday();
  const timeZone = useTimeZone();
  const sharing = useDocumentSharing('estimate', estimate);
  const status = getEstimateDisplayStatus(estimate, today);
  const isApproved = status === 'approved';
  const sendLabel = SEND_LABELS[status];
  const openRoute = name =>
    navigation.navigate(name, { estimateId: estimate.id });

  const confirmDecline = async () => {
    const isConfirmed = await confirmAction({
      title: 'Did the client decline?',
      message: 'You can still change the estimate and send it again.',
      confirmLabel: 'Mark declined',
      destructive: true,
    });
    if (isConfirmed) {
      await runAction(declineEstimate(estimate));
    }
  };

  const shareButton = (
    <Button
      label={sendLabel ?? 'Share'}
      icon={sendLabel ? 'send-outline' : 'share-variant-outline'}
      variant="secondary"
      loading={sharing.isPreparing}
      onPress={() =>
        sendLabel
          ? runAction(sendEstimate(estimate), sharing.sharePdf)
          : sharing.sharePdf()
      }
    />
  );

  return (
    <Screen
      header={
        <Header
          title={formatDocumentNumber(estimate)}
          actions={
            !isApproved && (
              <IconButton
                icon="pencil-outline"
                label="Edit estimate"
                color="onHeader"
                onPress={() => openRoute(ROUTES.ESTIMATE_FORM)}
              />
            )
          }
          menuItems={[
            ...sharing.menuItems,
            !isApproved &&
              status !== 'declined' && {
                icon: 'close-circle-outline',
                label: 'Mark declined',
                destructive: true,
                onPress: confirmDecline,
              },
          ]}
        />
      }
      footer={
        isApproved ? (
          <ApprovedEstimateButtons
            estimate={estimate}
            shareButton={shareButton}
          />
        ) : (
          <>
            {shareButton}
            <Button
              label="Get signature"
              onPress={() => openRoute(ROUTES.ESTIMATE_SIGNATURE)}
            />
          </>
        )
      }
    >
      {sharing.notice && <Notice {...sharing.notice} />}
      <DocumentSummaryCard
        recordId={estimate.id}
        label="Estimate total"
        cents={estimate.totalCents}
        statusChip={ESTIMATE_STATUS_CHIPS[status]}
        {...formatEstimateCaptions(estimate, today, timeZone)}
        title={estimate.title}
      />
      <DocumentPartyCard clientId={estimate.clientId} jobId={estimate.jobId} />
      <LineItemsCard lineItems={estimate.lineItems} totals={estimate} />
      {isApproved && <ApprovalSection estimate={estimate} />}
      <MessageSection message={estimate.message} />
    </Screen>
  );
};

export default EstimateDetail;
