import { useField } from '../../../Control';
import LineItemsEditor from '../../LineItems/LineItemsEditor';

const JobLineItemsField = ({ control }) => {
  const { field, setValue } = useField({ control, name: 'lineItems' });

  return <LineItemsEditor lineItems={field.value} onChange={setValue} />;
};

export default JobLineItemsField;
