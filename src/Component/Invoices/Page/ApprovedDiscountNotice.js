import { useSelector } from 'react-redux';

import { Notice } from '../../../Control';
import { findUnappliedDiscountEstimate } from '../../../Core/estimateRules';
import { useAction } from '../../../Hooks/useAction';
import { useMoney } from '../../../Hooks/useMoney';
import { updateDocument } from '../../../Redux/Documents/documentThunks';
import { selectEstimatesByJob } from '../../../Redux/Estimates/estimateSelectors';

const ApprovedDiscountNotice = ({ invoice }) => {
  const runAction = useAction();
  const { formatMoney } = useMoney();
  const estimate = useSelector(state =>
    findUnappliedDiscountEstimate(
      invoice,
      selectEstimatesByJob(state, invoice.jobId),
    ),
  );
  if (!estimate) {
    return null;
  }

  const discountCents = Math.min(estimate.discountCents, invoice.subtotalCents);
  return (
    <Notice
      tone="warning"
      message={`The client approved ${estimate.number ?? 'an estimate'} with a ${formatMoney(estimate.discountCents)} discount. This invoice has none.`}
      actionLabel="Apply the discount"
      onAction={() =>
        runAction(updateDocument('invoice', invoice, { discountCents }))
      }
    />
  );
};

export default ApprovedDiscountNotice;
