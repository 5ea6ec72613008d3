import { Button, Header, Screen } from '../../../Control';
import { JOB_STATUS_LABELS } from '../../../Core/jobStatus';
import { useAnnouncement } from '../../../Hooks';
import JobBillingSection from '../../Invoices/JobBillingSection';
import { useJobActions } from '../useJobActions';
import JobClientCard from './JobClientCard';
import JobDescription from './JobDescription';
import JobLineItems from './JobLineItems';
import JobNotes from './JobNotes';
import JobPhotos from './JobPhotos';
import JobSummaryCard from './JobSummaryCard';

const JobDetail = ({ job }) => {
  const { primaryAction, headerActions, menuItems, sheets } =
    useJobActions(job);
  useAnnouncement(`${job.title}: ${JOB_STATUS_LABELS[job.status]}`);
  // The key keeps an open sheet mounted when the section moves.
  const description = <JobDescription key="description" job={job} />;

  // The footer keeps one Button across statuses, so its double-tap guard spans them.
  return (
    <Screen
      header={
        <Header title="Job" actions={headerActions} menuItems={menuItems} />
      }
      footer={primaryAction && <Button {...primaryAction} />}
    >
      <JobSummaryCard job={job} />
      <JobClientCard job={job} />
      {job.description !== '' && description}
      <JobLineItems job={job} />
      <JobBillingSection jobId={job.id} />
      <JobNotes job={job} />
      <JobPhotos job={job} />
      {job.description === '' && description}
      {sheets}
    </Screen>
  );
};

export default JobDetail;
