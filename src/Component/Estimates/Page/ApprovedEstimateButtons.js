import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, ButtonRow, confirmAction, showToast } from '../../../Control';
import { isEstimateLinked } from '../../../Core/estimateRules';
import { hasAllLines } from '../../../Core/lineItemRules';
import { canRequestDeposit } from '../../../Core/paymentRules';
import { useAction } from '../../../Hooks/useAction';
import {
  addEstimateToJob,
  createJobFromEstimate,
} from '../../../Redux/Estimates/estimateThunks';
import { selectInvoicesByJob } from '../../../Redux/Invoices/invoiceSelectors';
import {
  selectIsManager,
  selectJobById,
} from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';
import DepositSheet from '../../Invoices/Page/DepositSheet';

/** The next steps after approval: a new job or the job that the estimate was made from, then a deposit. */
const ApprovedEstimateButtons = ({ estimate, shareButton }) => {
  const navigation = useNavigation();
  const runAction = useAction();
  const { jobId } = estimate;
  const [isDepositOpen, setIsDepositOpen] = useState(false);
  const isManager = useSelector(selectIsManager);
  const job = useSelector(state => selectJobById(state, jobId));
  const jobInvoices = useSelector(state => selectInvoicesByJob(state, jobId));
  const isLinked = Boolean(job) && isEstimateLinked(estimate, job);
  const openJob = () => navigation.navigate(ROUTES.JOB_DETAIL, { jobId });

  const addToJob = async () => {
    const isConfirmed =
      job.lineItems.length === 0 ||
      hasAllLines(estimate, job.lineItems) ||
      (await confirmAction({
        title: "Replace the job's line items?",
        message: `"${job.title}" gets this estimate's line items in place of its own.`,
        confirmLabel: 'Replace line items',
      }));
    if (isConfirmed) {
      await runAction(addEstimateToJob(estimate, job), openJob);
    }
  };

  const createJob = () =>
    runAction(createJobFromEstimate(estimate), newJobId => {
      const params = { jobId: newJobId };
      navigation.navigate(ROUTES.JOB_DETAIL, params);
      showToast({
        message: 'Job created.',
        actionLabel: 'Reschedule',
        onAction: () => navigation.navigate(ROUTES.JOB_FORM, params),
      });
    });

  // An uncached job is old, and is probably the one that the estimate became.
  const canCreateJob = isManager && (job ? !isLinked : !jobId);
  const actions = [
    isLinked &&
      canRequestDeposit(job, jobInvoices) && {
        label: 'Request deposit',
        onPress: () => setIsDepositOpen(true),
      },
    isLinked && { label: 'Open job', onPress: openJob },
    job &&
      !isLinked &&
      !job.invoiceId && { label: 'Add to this job', onPress: addToJob },
    canCreateJob && { label: 'Create job', onPress: createJob },
  ].filter(Boolean);

  return (
    <>
      <ButtonRow>
        {actions.length < 2 && shareButton}
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === actions.length - 1 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </ButtonRow>
      {isDepositOpen && (
        <DepositSheet
          job={job}
          onCreated={invoiceId =>
            navigation.navigate(ROUTES.INVOICE_DETAIL, { invoiceId })
          }
          onClose={() => setIsDepositOpen(false)}
        />
      )}
    </>
  );
};

export default ApprovedEstimateButtons;
