import { useSelector } from 'react-redux';

import { Notice } from '../../../Control';
import { getDepositExcessCents } from '../../../Core/invoiceRules';
import { useMoney } from '../../../Hooks/useMoney';
import { selectInvoicesByJob } from '../../../Redux/Invoices/invoiceSelectors';
import { selectIsManager } from '../../../Redux/Records/recordSelectors';

const DepositExcessNotice = ({ invoice }) => {
  const { formatMoney } = useMoney();
  const isManager = useSelector(selectIsManager);
  const excessCents = useSelector(state =>
    getDepositExcessCents(invoice, selectInvoicesByJob(state, invoice.jobId)),
  );

  return (
    isManager &&
    excessCents > 0 && (
      <Notice
        tone="warning"
        title={`Deposit is ${formatMoney(excessCents)} too much`}
        message="It's more than this invoice. Refund the difference if the client has paid it."
      />
    )
  );
};

export default DepositExcessNotice;
