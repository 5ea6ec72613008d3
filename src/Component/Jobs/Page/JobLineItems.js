import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { SectionHeading } from '../../../Control';
import { saveJobEdit } from '../../../Redux/Jobs/jobThunks';
import { selectInvoiceById } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import LineItemsCard from '../../LineItems/LineItemsCard';
import LineItemsEditor from '../../LineItems/LineItemsEditor';

/** Once the job has an invoice, its lines are edited there, so that no part goes unbilled. */
const JobLineItems = ({ job }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const invoice = useSelector(state => selectInvoiceById(state, job.invoiceId));

  if (!job.invoiceId) {
    return (
      <LineItemsEditor
        lineItems={job.lineItems}
        onChange={lineItems => dispatch(saveJobEdit(job, { lineItems }))}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title="Line items"
        actionLabel={
          invoice?.status === 'draft' ? 'Edit on invoice' : undefined
        }
        onAction={() =>
          navigation.push(ROUTES.INVOICE_FORM, { invoiceId: invoice.id })
        }
      />
      <LineItemsCard lineItems={(invoice ?? job).lineItems} />
    </>
  );
};

export default JobLineItems;
