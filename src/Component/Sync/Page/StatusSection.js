import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListCard, Notice } from '../../../Control';
import { formatChangeCount } from '../../../Core/changeDescription';
import { selectUnreadableCount } from '../../../Redux/Queue/queueSelectors';
import {
  selectIsOnline,
  selectIsStorageFailing,
} from '../../../Redux/Sync/syncSelectors';
import { SPACING } from '../../../Themes';
import SyncStatusRow from '../SyncStatusRow';

const StatusSection = () => {
  const isOnline = useSelector(selectIsOnline);
  const isStorageFailing = useSelector(selectIsStorageFailing);
  const unreadableCount = useSelector(selectUnreadableCount);

  return (
    <View style={styles.section}>
      <ListCard>
        <SyncStatusRow />
      </ListCard>
      {!isOnline && (
        <Notice message="Keep working. Changes are saved on this phone and sync when you're back online." />
      )}
      {isStorageFailing && (
        <Notice
          tone="danger"
          message="Free up some storage space on this phone. Until then, new changes can't be saved."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`This version of Tallyvan can't read ${formatChangeCount(unreadableCount)} kept on this phone. Update the app to sync everything.`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
});

export default StatusSection;
