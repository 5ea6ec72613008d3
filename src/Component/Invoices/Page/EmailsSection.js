import {
  ListCard,
  ListRow,
  SectionHeading,
  StatusChip,
} from '../../../Control';
import { formatDateTime } from '../../../Core/dateFormat';
import { useAnnouncement } from '../../../Hooks';
import { useTimeZone, useToday } from '../../../Hooks/useToday';

const STATUS_CHIPS = {
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'neutral' },
  sent: { label: 'Sent', icon: 'email-check-outline', tone: 'success' },
  failed: { label: 'Failed', icon: 'email-alert-outline', tone: 'danger' },
};

const KIND_LABELS = { invoice: 'Invoice', reminder: 'Reminder' };

/** onResend, when given, is offered while the latest email has failed. */
const EmailsSection = ({ emails, onResend }) => {
  const today = useToday();
  const timeZone = useTimeZone();
  const latestStatus = emails.at(-1)?.status;
  useAnnouncement(latestStatus && `Email ${latestStatus}`);
  if (emails.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading
        title="Emails"
        actionLabel={latestStatus === 'failed' ? 'Try again' : undefined}
        onAction={onResend}
      />
      <ListCard>
        {emails.map(email => (
          <ListRow
            key={email.id}
            title={email.recipient}
            titleVariant="body"
            subtitle={`${KIND_LABELS[email.kind]} · ${formatDateTime(email.sentAt ?? email.createdAt, timeZone, today)}`}
            trailing={<StatusChip {...STATUS_CHIPS[email.status]} />}
          />
        ))}
      </ListCard>
    </>
  );
};

export default EmailsSection;
