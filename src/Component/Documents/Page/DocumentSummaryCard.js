import { StyleSheet, View } from 'react-native';

import { AppText, Card, SplitRow } from '../../../Control';
import { joinLabel } from '../../../Core/text';
import { useAnnouncement } from '../../../Hooks';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';
import SyncMark from '../../Sync/SyncMark';
import HeadlineAmount from '../Items/HeadlineAmount';

/** The amount and status at the top of a document. children go between the amount and the two captions. */
const DocumentSummaryCard = ({
  recordId,
  label,
  cents,
  statusChip,
  title,
  leftCaption,
  rightCaption,
  rightColor = 'textMuted',
  children,
}) => {
  const amount = useMoney().formatMoney(cents);
  const status = `${statusChip.label}, ${label} ${amount}`;
  useAnnouncement(status);

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={joinLabel(status, title, leftCaption, rightCaption)}
        style={styles.content}
      >
        <HeadlineAmount label={label} amount={amount} chip={statusChip} />
        {Boolean(title) && <AppText variant="headline">{title}</AppText>}
        {children}
        <SplitRow>
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.leftCaption}
          >
            {leftCaption}
          </AppText>
          {Boolean(rightCaption) && (
            <AppText variant="caption" color={rightColor}>
              {rightCaption}
            </AppText>
          )}
        </SplitRow>
      </View>
      <SyncMark recordId={recordId} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  leftCaption: { flexShrink: 1 },
});

export default DocumentSummaryCard;
