import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';
import Skeleton from './Skeleton';

/** Replaces a detail screen whose record is not in the cache, and may still arrive while isLoading. recordName is "job", "client"... */
const RecordRemovedScreen = ({ title, recordName, isLoading = false }) => {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title={title} />} scrollable={false}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="file-hidden"
          tone="neutral"
          title={`This ${recordName} is no longer available.`}
          message="It was removed, or your access changed."
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};

export default RecordRemovedScreen;
