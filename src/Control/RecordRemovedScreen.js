import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Header from './Header';
import Screen from './Screen';

/** Replaces a detail screen whose record left the cache. recordName is "job", "client"... */
const RecordRemovedScreen = ({ title, recordName }) => {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title={title} />} scrollable={false}>
      <EmptyState
        icon="file-hidden"
        tone="neutral"
        title={`This ${recordName} is no longer available.`}
        message="It was removed, or your access changed."
        actionLabel="Go back"
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
};

export default RecordRemovedScreen;
