import { StatusChip } from '../../../Control';
import { JOB_STATUS_LABELS } from '../../../Core/jobStatus';
import { JOB_STATUS_APPEARANCE } from '../jobStatusAppearance';

const JobStatusChip = ({ status }) => (
  <StatusChip
    label={JOB_STATUS_LABELS[status]}
    {...JOB_STATUS_APPEARANCE[status]}
  />
);

export default JobStatusChip;
