import { useSelector } from 'react-redux';

import { ListCard, SectionHeading } from '../../Control';
import { selectEstimatesByJob } from '../../Redux/Estimates/estimateSelectors';
import { selectInvoicesByJob } from '../../Redux/Invoices/invoiceSelectors';
import EstimateRow from '../Estimates/Items/EstimateRow';
import InvoiceRow from './Items/InvoiceRow';

/** A job's invoices, deposits and estimates. Renders nothing when it has none. */
const JobBillingSection = ({ jobId }) => {
  const invoices = useSelector(state => selectInvoicesByJob(state, jobId));
  const estimates = useSelector(state => selectEstimatesByJob(state, jobId));
  if (invoices.length + estimates.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title="Billing" />
      <ListCard>
        {invoices.map(({ id }) => (
          <InvoiceRow key={id} invoiceId={id} showsClient={false} />
        ))}
        {estimates.map(({ id }) => (
          <EstimateRow key={id} estimateId={id} showsClient={false} />
        ))}
      </ListCard>
    </>
  );
};

export default JobBillingSection;
