import { PickerChip } from '../../../Control';
import { ALL_ASSIGNEES, NO_ASSIGNEE } from '../../../Core/jobList';
import { useAssigneeOptions } from '../useAssigneeOptions';

const AssigneeFilter = ({ value, onChange }) => {
  const options = useAssigneeOptions(() => true).map(option => ({
    ...option,
    value: option.value ?? NO_ASSIGNEE,
  }));
  return (
    <PickerChip
      label="Technician"
      icon="account-hard-hat-outline"
      options={[{ value: ALL_ASSIGNEES, label: 'All technicians' }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
};

export default AssigneeFilter;
