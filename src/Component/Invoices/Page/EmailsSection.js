import { View } from 'react-native';

import {
  ListCard,
  ListRow,
  SectionHeading,
  StatusChip,
} from '../../../Control';
import { formatDateTime } from '../../../Core/dateFormat';
import { addEmailBreaks } from '../../../Core/text';
import { useAnnouncement } from '../../../Hooks';
import { useTimeZone, useToday } from '../../../Hooks/useToday';

const STATUS_CHIPS = {
  queued: { label: 'Queued', icon: 'clock-outline', tone: 'neutral' },
  sent: { label: 'Sent', icon: 'email-check-outline', tone: 'success' },
  failed: { label: 'Failed', icon: 'email-alert-outline', tone: 'danger' },
};

const KIND_LABELS = { invoice: 'Invoice', reminder: 'Reminder' };

const EmailRow = ({ email }) => {
  const time = formatDateTime(
    email.sentAt ?? email.createdAt,
    useTimeZone(),
    useToday(),
  );
  const subtitle = `${KIND_LABELS[email.kind]} · ${time}`;
  const statusChip = STATUS_CHIPS[email.status];

  return (
    <View
      accessible
      role="group"
      aria-label={`${email.recipient}, ${subtitle}, ${statusChip.label}`}
    >
      <ListRow
        title={addEmailBreaks(email.recipient)}
        titleVariant="body"
        subtitle={subtitle}
        trailing={<StatusChip {...statusChip} />}
      />
    </View>
  );
};

/** onResend, when given, is offered while the latest email has failed. */
const EmailsSection = ({ emails, onResend }) => {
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
          <EmailRow key={email.id} email={email} />
        ))}
      </ListCard>
    </>
  );
};

export default EmailsSection;
