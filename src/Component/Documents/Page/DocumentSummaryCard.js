import { StyleSheet, View } from 'react-native';

import { AppText, Card, SplitRow, StatusChip } from '../../../Control';
import { useAnnouncement } from '../../../Hooks';
import { useMoney } from '../../../Hooks/useMoney';
import { SPACING } from '../../../Themes';
import SyncMark from '../../Sync/SyncMark';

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
        aria-label={[status, title, leftCaption, rightCaption]
          .filter(Boolean)
          .join(', ')}
        style={styles.content}
      >
        <View>
          <SplitRow>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <StatusChip {...statusChip} />
          </SplitRow>
          <AppText variant="display">{amount}</AppText>
        </View>
        {Boolean(title) && <AppText variant="headline">{title}</AppText>}
        {children}
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            {leftCaption}
          </AppText>
          <AppText variant="caption" color={rightColor}>
            {rightCaption}
          </AppText>
        </View>
      </View>
      <SyncMark recordId={recordId} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default DocumentSummaryCard;
