import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';

import {
  Button,
  confirmAction,
  FormSheet,
  SwitchField,
  TextField,
} from '../../Control';
import { validateLineDescription } from '../../Core/lineItemRules';
import { useAction } from '../../Hooks/useAction';
import { useMoney } from '../../Hooks/useMoney';
import { selectPriceBookItemByDescription } from '../../Redux/PriceBook/priceBookSelectors';
import {
  deletePriceBookItem,
  savePriceBookItem,
} from '../../Redux/PriceBook/priceBookThunks';
import UnitPriceField from '../LineItems/UnitPriceField';

/** Edits item, or without one adds an item. */
const PriceBookItemSheet = ({ item, onClose }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const runAction = useAction();
  const { formatMoneyInput, parseMoney } = useMoney();
  const form = useForm({
    defaultValues: {
      description: item?.description ?? '',
      unitPrice: item ? formatMoneyInput(item.unitPriceCents) : '',
      taxable: item?.taxable ?? true,
    },
  });

  const validateDescription = text => {
    const existing = selectPriceBookItemByDescription(store.getState(), text);
    return existing && existing.id !== item?.id && text !== item?.description
      ? 'This item is already in your price book.'
      : validateLineDescription(text);
  };

  const saveItem = ({ description, unitPrice, taxable }) =>
    dispatch(
      savePriceBookItem(
        {
          description: description.trim(),
          unitPriceCents: parseMoney(unitPrice),
          taxable,
        },
        item,
      ),
    );

  const confirmDelete = async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this item?',
      message: 'Jobs, estimates and invoices that use it stay as they are.',
      confirmLabel: 'Delete item',
      destructive: true,
    });
    if (isConfirmed) {
      onClose();
      await runAction(deletePriceBookItem(item));
    }
  };

  return (
    <FormSheet
      form={form}
      title={item ? 'Edit item' : 'New item'}
      subtitle={item && 'Existing jobs and invoices keep their price.'}
      submitLabel="Save item"
      secondaryButton={
        item && (
          <Button label="Delete" variant="danger" onPress={confirmDelete} />
        )
      }
      onSave={saveItem}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="Labor, a part or a fee"
        rules={{ validate: validateDescription }}
      />
      <UnitPriceField control={form.control} />
      <SwitchField control={form.control} name="taxable" label="Taxable" />
    </FormSheet>
  );
};

export default PriceBookItemSheet;
