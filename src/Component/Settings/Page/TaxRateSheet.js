import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { FormSheet, TextField } from '../../../Control';
import { formatDecimal, parseDecimal } from '../../../Core/decimal';
import { validateTaxRate } from '../../../Core/lineItemRules';
import { updateOrganisation } from '../../../Redux/Organisation/organisationThunks';

const TaxRateSheet = ({ taxRate, onClose }) => {
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { rate: formatDecimal(taxRate) } });

  const saveRate = ({ rate }) =>
    dispatch(updateOrganisation({ defaultTaxRate: parseDecimal(rate) }));

  return (
    <FormSheet
      form={form}
      title="Default tax rate"
      submitLabel="Save"
      onSave={saveRate}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="rate"
        label="Tax rate (%)"
        hint="For new invoices and estimates. Existing ones keep their rate."
        rules={{ validate: validateTaxRate }}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </FormSheet>
  );
};

export default TaxRateSheet;
