import { useDispatch, useSelector } from 'react-redux';
import { Button, EmptyState, Screen, Skeleton, TabHeader } from '../../Control';
import { signOut } from '../../Redux/Session/sessionThunks';
import {
  selectIsOnline,
  selectIsServerFailing,
} from '../../Redux/Sync/syncSelectors';
import { syncNow } from '../../Redux/Sync/syncThunks';

/** Shown between sign-in and the first sync page, which brings the organisation that every other screen needs. */
const FirstSyncScreen = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isServerFailing = useSelector(selectIsServerFailing);
  const header = <TabHeader eyebrow="Loading your records" title="Today" />;

  if (isOnline && !isServerFailing) {
    return (
      <Screen header={header} scrollable={false}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      scrollable={false}
      footer={
        <Button
          variant="secondary"
          label="Sign out"
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={isOnline ? "Can't reach the server" : "You're offline"}
        message="Tallyvan needs a connection once to load your records. After that it works without one."
        actionLabel="Retry"
        actionIcon="refresh"
        onAction={() => dispatch(syncNow())}
      />
    </Screen>
  );
};

export default FirstSyncScreen;
