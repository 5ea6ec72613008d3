import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, Sheet, TextField } from '../../../Control';
import { formatDecimal, parseDecimal } from '../../../Core/decimal';
import { validateTaxRate } from '../../../Core/lineItemRules';
import { updateOrganisation } from '../../../Redux/Organisation/organisationThunks';

const TaxRateSheet = ({ taxRate, onClose }) => {
  const dispatch = useDispatch();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { rate: formatDecimal(taxRate) },
  });

  const save = handleSubmit(({ rate }) =>
    dispatch(updateOrganisation({ defaultTaxRate: parseDecimal(rate) })).then(
      onClose,
      ({ message }) => setError('rate', { message }),
    ),
  );

  return (
    <Sheet
      title="Default tax rate"
      isDirty={formState.isDirty}
      footer={<Button label="Save" onPress={save} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="rate"
        label="Tax rate (%)"
        hint="For new invoices and estimates. Existing ones keep their rate."
        rules={{ validate: validateTaxRate }}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
};

export default TaxRateSheet;
