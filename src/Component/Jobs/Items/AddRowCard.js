import { ListCard, ListRow } from '../../../Control';

/** The empty state of a Job Detail section. */
const AddRowCard = rowProps => (
  <ListCard>
    <ListRow tone="primary" {...rowProps} />
  </ListCard>
);

export default AddRowCard;
