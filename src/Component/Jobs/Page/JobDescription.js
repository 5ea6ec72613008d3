import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { AppText, Card, SectionHeading } from '../../../Control';
import { saveJobEdit } from '../../../Redux/Jobs/jobThunks';
import AddRowCard from '../Items/AddRowCard';
import TextSheet from './TextSheet';

const JobDescription = ({ job }) => {
  const dispatch = useDispatch();
  // The job as it was when the sheet opened, so that an edit made meanwhile is reported as a conflict.
  const [editedJob, setEditedJob] = useState(null);
  const openSheet = () => setEditedJob(job);

  return (
    <>
      <SectionHeading
        title="Description"
        actionLabel={job.description && 'Edit'}
        actionHint="description"
        onAction={openSheet}
      />
      {job.description ? (
        <Card>
          <AppText selectable>{job.description}</AppText>
        </Card>
      ) : (
        <AddRowCard
          icon="text-box-plus-outline"
          title="Add description"
          onPress={openSheet}
        />
      )}
      {editedJob && (
        <TextSheet
          title="Job description"
          label="Description"
          submitLabel="Save description"
          initialText={editedJob.description}
          onSave={description =>
            dispatch(saveJobEdit(editedJob, { description }))
          }
          onClose={() => setEditedJob(null)}
        />
      )}
    </>
  );
};

export default JobDescription;
