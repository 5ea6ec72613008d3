import { useSelector } from 'react-redux';

import { Header, RecordRemovedScreen, Screen, Skeleton } from '../../Control';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import JobDetail from './Page/JobDetail';

const JobDetailScreen = ({ route }) => {
  const job = useSelector(state => selectJobById(state, route.params.jobId));
  const isLoading = useSelector(selectIsLoading);

  if (job) {
    return <JobDetail job={job} />;
  }
  return isLoading ? (
    <Screen header={<Header title="Job" />} scrollable={false}>
      <Skeleton />
    </Screen>
  ) : (
    <RecordRemovedScreen title="Job" recordName="job" />
  );
};

export default JobDetailScreen;
