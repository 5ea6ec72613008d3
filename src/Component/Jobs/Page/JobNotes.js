import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ListCard, SectionHeading } from '../../../Control';
import { addJobNote } from '../../../Redux/Jobs/jobThunks';
import AddRowCard from '../Items/AddRowCard';
import NoteRow from '../Items/NoteRow';
import TextSheet from './TextSheet';

const JobNotes = ({ job }) => {
  const dispatch = useDispatch();
  const [isAdding, setIsAdding] = useState(false);
  const hasNotes = job.notes.length > 0;
  const openSheet = () => setIsAdding(true);

  return (
    <>
      <SectionHeading
        title="Notes"
        actionLabel={hasNotes ? 'Add note' : undefined}
        onAction={openSheet}
      />
      {hasNotes ? (
        <ListCard>
          {job.notes.map(note => (
            <NoteRow key={note.id} note={note} />
          ))}
        </ListCard>
      ) : (
        <AddRowCard
          icon="note-plus-outline"
          title="Add note"
          subtitle="What you found and what you did"
          onPress={openSheet}
        />
      )}
      {isAdding && (
        <TextSheet
          title="Add note"
          subtitle="Your team sees it. The client doesn't."
          label="Note"
          submitLabel="Save note"
          emptyMessage="Write a note first."
          onSave={body => dispatch(addJobNote(job.id, body))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

export default JobNotes;
