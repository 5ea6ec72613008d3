import { useSelector } from 'react-redux';

import { RecordRemovedScreen } from '../../Control';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import { selectIsLoading } from '../../Redux/Sync/syncSelectors';
import JobDetail from './Page/JobDetail';

const JobDetailScreen = ({ route }) => {
  const job = useSelector(state => selectJobById(state, route.params.jobId));
  const isLoading = useSelector(selectIsLoading);

  if (job) {
    return <JobDetail job={job} />;
  }
  return (
    <RecordRemovedScreen title="Job" recordName="job" isLoading={isLoading} />
  );
};

export default JobDetailScreen;
