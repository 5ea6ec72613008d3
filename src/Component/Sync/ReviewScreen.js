import { useEffect, useMemo, useState } from 'react';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { Button, GroupedList, Header, Screen } from '../../Control';
import {
  selectFlaggedChanges,
  selectNotices,
  selectWaitingChanges,
} from '../../Redux/Queue/queueSelectors';
import { selectIsOnline } from '../../Redux/Sync/syncSelectors';
import { syncNow } from '../../Redux/Sync/syncThunks';
import FlaggedChangeCard from './Items/FlaggedChangeCard';
import NoticeCard from './Items/NoticeCard';
import WaitingChangeCard from './Items/WaitingChangeCard';
import EditChangeSheet from './Page/EditChangeSheet';
import StatusSection from './Page/StatusSection';

const ReviewScreen = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const flaggedChanges = useSelector(selectFlaggedChanges);
  const notices = useSelector(selectNotices);
  const waitingChanges = useSelector(selectWaitingChanges);
  const [editedChange, setEditedChange] = useState(null);
  const [isSyncing, setIsSyncing] = useState(false);

  // A toast about a change would cover that change's card.
  useEffect(() => {
    Toast.hide();
  }, []);

  const sections = useMemo(
    () => [
      { title: 'Needs review', itemType: 'flagged', data: flaggedChanges },
      { title: 'Notices', itemType: 'notice', data: notices },
      { title: 'Not synced yet', itemType: 'waiting', data: waitingChanges },
    ],
    [flaggedChanges, notices, waitingChanges],
  );

  const renderItem = (item, { itemType }) => {
    switch (itemType) {
      case 'flagged':
        return <FlaggedChangeCard change={item} onEdit={setEditedChange} />;
      case 'notice':
        return <NoticeCard notice={item} />;
      default:
        return <WaitingChangeCard change={item} />;
    }
  };

  const handleSync = async () => {
    setIsSyncing(true);
    await dispatch(syncNow());
    setIsSyncing(false);
  };

  return (
    <Screen
      scrollable={false}
      header={<Header title="Sync status" />}
      footer={
        <Button
          icon="sync"
          label="Sync now"
          disabled={!isOnline}
          loading={isSyncing}
          onPress={handleSync}
        />
      }
    >
      <GroupedList
        separateCards
        sections={sections}
        renderItem={renderItem}
        ListHeaderComponent={StatusSection}
      />
      {editedChange && (
        <EditChangeSheet
          change={editedChange}
          onClose={() => setEditedChange(null)}
        />
      )}
    </Screen>
  );
};

export default ReviewScreen;
