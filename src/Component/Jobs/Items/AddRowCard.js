import { ListCard, ListRow } from '../../../Control';

/** The empty state of a Job Detail section. */
const AddRowCard = ({ title, ...rowProps }) => (
  <ListCard>
    <ListRow title={title} label={title} tone="primary" {...rowProps} />
  </ListCard>
);

export default AddRowCard;
