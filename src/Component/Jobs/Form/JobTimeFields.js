import { useFormContext, useWatch } from 'react-hook-form';

import {
  FieldFrame,
  FormCard,
  Notice,
  PickerField,
  SectionHeading,
} from '../../../Control';
import { formatDuration } from '../../../Core/dateFormat';
import { getJobDuration, validateJobTimes } from '../../../Core/jobTimes';
import { useAnnouncement } from '../../../Hooks';
import { useAssigneeOptions } from '../useAssigneeOptions';
import { useOverlapMessage } from '../useOverlapMessage';
import DateTimeRow from './DateTimeRow';
import RepeatField from './RepeatField';
import { useTimeFields } from './useTimeFields';

/** When the job is and who does it. job is set when an existing job is edited. */
const JobTimeFields = ({ job }) => {
  const { control } = useFormContext();
  const assigneeId = useWatch({ control, name: 'assigneeId' });
  const { startDay, times, ...handlers } = useTimeFields(!job);
  const assigneeOptions = useAssigneeOptions(
    member => member.active || member.id === assigneeId,
  );
  const timeError = validateJobTimes(times);
  const overlapMessage = useOverlapMessage({
    ...job,
    ...times,
    assigneeId: timeError ? null : assigneeId,
  });
  useAnnouncement(overlapMessage);

  return (
    <>
      <SectionHeading title="Schedule" />
      <FormCard>
        <DateTimeRow
          name="start"
          label="Start"
          onDayChange={handlers.handleStartDayChange}
          onTimeChange={handlers.handleStartTimeChange}
        />
        <FieldFrame
          error={timeError}
          hint={`Lasts ${formatDuration(getJobDuration(times))}`}
        >
          <DateTimeRow
            name="end"
            label="End"
            onDayChange={handlers.handleEndDayChange}
            onTimeChange={handlers.handleEndTimeChange}
          />
        </FieldFrame>
        <PickerField
          control={control}
          name="assigneeId"
          label="Assignee"
          options={assigneeOptions}
        />
        {overlapMessage && (
          <Notice
            tone="warning"
            message={`${overlapMessage} You can still save.`}
          />
        )}
        {!job && <RepeatField firstDay={startDay} />}
      </FormCard>
    </>
  );
};

export default JobTimeFields;
