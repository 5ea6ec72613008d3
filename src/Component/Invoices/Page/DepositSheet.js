import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { AmountField, FormSheet, SegmentedControl } from '../../../Control';
import { multiplyByFraction } from '../../../Core/decimal';
import { validateDepositAmount } from '../../../Core/paymentRules';
import { useMoney } from '../../../Hooks/useMoney';
import { updateDocument } from '../../../Redux/Documents/documentThunks';
import { selectJobTotalCents } from '../../../Redux/Invoices/invoiceSelectors';
import { createDeposit } from '../../../Redux/Invoices/invoiceThunks';

const PERCENTAGES = [10, 25, 50];

/** Creates a deposit on job and calls onCreated(invoiceId), or changes the amount of the draft `deposit`. */
const DepositSheet = ({ job, deposit, onCreated, onClose }) => {
  const dispatch = useDispatch();
  const { organisation, formatMoney, formatMoneyInput, parseMoney } =
    useMoney();
  const jobTotalCents = useSelector(state =>
    job ? selectJobTotalCents(state, job) : 0,
  );
  const form = useForm({
    defaultValues: {
      amount: deposit ? formatMoneyInput(deposit.totalCents) : '',
    },
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const getShare = percentage =>
    formatMoneyInput(multiplyByFraction(jobTotalCents, percentage, 100));

  const saveDeposit = async values => {
    const unitPriceCents = parseMoney(values.amount);
    if (deposit) {
      const lineItems = [
        { ...deposit.lineItems[0], quantity: 1, unitPriceCents },
      ];
      await dispatch(updateDocument('invoice', deposit, { lineItems }));
    } else {
      onCreated(await dispatch(createDeposit(job, unitPriceCents)));
    }
  };

  return (
    <FormSheet
      form={form}
      title={deposit ? 'Change deposit' : 'Request deposit'}
      subtitle={
        jobTotalCents > 0 ? `Job total ${formatMoney(jobTotalCents)}` : null
      }
      submitLabel={deposit ? 'Save deposit' : 'Create deposit'}
      onSave={saveDeposit}
      onClose={onClose}
    >
      {jobTotalCents > 0 && (
        <SegmentedControl
          label="Share of the job total"
          options={PERCENTAGES.map(value => ({ value, label: `${value}%` }))}
          value={PERCENTAGES.find(value => getShare(value) === amount)}
          onChange={value =>
            form.setValue('amount', getShare(value), { shouldValidate: true })
          }
        />
      )}
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint="The job's final invoice subtracts it."
        textVariant="subtitle"
        returnKeyType="done"
        rules={{ validate: text => validateDepositAmount(text, organisation) }}
      />
    </FormSheet>
  );
};

export default DepositSheet;
