import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { DateField, FormSheet } from '../../../Control';
import { useTimeZone } from '../../../Hooks/useToday';
import { updateDocument } from '../../../Redux/Documents/documentThunks';

const DueDateSheet = ({ invoice, onClose }) => {
  const dispatch = useDispatch();
  const timeZone = useTimeZone();
  const form = useForm({ defaultValues: { dueDate: invoice.dueDate } });

  return (
    <FormSheet
      form={form}
      title="Change due date"
      submitLabel="Save due date"
      onSave={values => dispatch(updateDocument('invoice', invoice, values))}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="dueDate"
        label="Due date"
        timeZone={timeZone}
        minimumDate={invoice.issueDate}
      />
    </FormSheet>
  );
};

export default DueDateSheet;
