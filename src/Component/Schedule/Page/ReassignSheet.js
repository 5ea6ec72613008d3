import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { FieldFrame, PickerField, showToast, useField } from '../../../Control';
import FormSheet from '../../../Control/Sheet/FormSheet';
import { formatCount } from '../../../Core/text';
import { reassignJobs } from '../../../Redux/Jobs/jobThunks';
import { useAssigneeOptions } from '../../Jobs/useAssigneeOptions';
import ReassignRow from '../Items/ReassignRow';

const NOT_CHOSEN = '';

/** Moves any of one assignee's open jobs to another. A started job begins unselected. */
const ReassignSheet = ({ jobs, currentAssigneeId, onClose }) => {
  const dispatch = useDispatch();
  const options = useAssigneeOptions().filter(
    option => option.value !== currentAssigneeId,
  );
  const form = useForm({
    defaultValues: {
      assigneeId: NOT_CHOSEN,
      jobIds: jobs.filter(job => job.status === 'scheduled').map(job => job.id),
    },
  });
  const { control } = form;
  const assigneeId = useWatch({ control, name: 'assigneeId' });
  const { field, setValue, error } = useField({
    control,
    name: 'jobIds',
    rules: { validate: ids => ids.length > 0 || 'Choose at least one job.' },
  });
  const selectedJobs = jobs.filter(job => field.value.includes(job.id));
  const countText = formatCount(selectedJobs.length, 'job');

  const toggleJob = ({ id }) =>
    setValue(
      field.value.includes(id)
        ? field.value.filter(otherId => otherId !== id)
        : [...field.value, id],
    );

  const saveAssignee = async () => {
    await dispatch(reassignJobs(selectedJobs, assigneeId));
    const { label } = options.find(option => option.value === assigneeId);
    showToast({ message: `${countText} moved to ${label}.` });
  };

  return (
    <FormSheet
      form={form}
      title={currentAssigneeId ? 'Reassign jobs' : 'Assign jobs'}
      submitLabel={`Move ${countText}`}
      isDirty={false}
      onSave={saveAssignee}
      onClose={onClose}
    >
      <PickerField
        control={control}
        name="assigneeId"
        label="Move to"
        placeholder="Choose a technician"
        options={options}
        rules={{
          validate: value =>
            value !== NOT_CHOSEN || 'Choose who gets the jobs.',
        }}
      />
      <FieldFrame error={error}>
        <View>
          {jobs.map(job => (
            <ReassignRow
              key={job.id}
              job={job}
              assigneeId={assigneeId}
              isSelected={field.value.includes(job.id)}
              onToggle={() => toggleJob(job)}
            />
          ))}
        </View>
      </FieldFrame>
    </FormSheet>
  );
};

export default ReassignSheet;
