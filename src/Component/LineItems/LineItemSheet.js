import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import {
  Button,
  ButtonRow,
  FormSheet,
  Notice,
  SwitchField,
  TextField,
} from '../../Control';
import { formatDecimal, parseDecimal } from '../../Core/decimal';
import {
  validateLineDescription,
  validateQuantity,
} from '../../Core/lineItemRules';
import { useMoney } from '../../Hooks/useMoney';
import {
  listPriceBookItemsByUse,
  selectPriceBookItemByDescription,
} from '../../Redux/PriceBook/priceBookSelectors';
import { savePriceBookItem } from '../../Redux/PriceBook/priceBookThunks';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import PriceBookSuggestions from './PriceBookSuggestions';
import UnitPriceField from './UnitPriceField';

/** Edits lineItem, or without one adds a line. onSave(fields) and onRemove() may return promises. */
const LineItemSheet = ({ lineItem, onSave, onRemove, onClose }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { formatMoneyInput, parseMoney } = useMoney();
  const isManager = useSelector(selectIsManager);
  // Ranked once, so the rows do not move under the finger when a sync arrives.
  const [rankedItems] = useState(() =>
    listPriceBookItemsByUse(store.getState()),
  );
  const [actionError, setActionError] = useState(null);
  const form = useForm({
    defaultValues: {
      description: lineItem?.description ?? '',
      quantity: formatDecimal(lineItem?.quantity ?? 1),
      unitPrice: lineItem ? formatMoneyInput(lineItem.unitPriceCents) : '',
      taxable: lineItem?.taxable ?? true,
      savesToPriceBook: false,
    },
  });
  const { control } = form;
  const description = useWatch({ control, name: 'description' });
  const priceBookItem = useSelector(state =>
    selectPriceBookItemByDescription(state, description),
  );

  const saveValues = async values => {
    const fields = {
      description: values.description.trim(),
      quantity: parseDecimal(values.quantity),
      unitPriceCents: parseMoney(values.unitPrice),
      taxable: values.taxable,
    };
    if (values.savesToPriceBook) {
      await dispatch(savePriceBookItem(fields, priceBookItem));
    }
    await onSave(fields);
  };

  const runAndClose = async action => {
    try {
      await action();
      onClose();
    } catch (error) {
      setActionError(error.message);
    }
  };

  const addSuggestion = async item => {
    if (await form.trigger('quantity')) {
      await runAndClose(() =>
        onSave({
          description: item.description,
          quantity: parseDecimal(form.getValues('quantity')),
          unitPriceCents: item.unitPriceCents,
          taxable: item.taxable,
        }),
      );
    }
  };

  return (
    <FormSheet
      form={form}
      title={lineItem ? 'Edit line item' : 'New line item'}
      submitLabel={lineItem ? 'Save line' : 'Add line'}
      secondaryButton={
        lineItem && (
          <Button
            label="Remove"
            variant="danger"
            onPress={() => runAndClose(onRemove)}
          />
        )
      }
      onSave={saveValues}
      onClose={onClose}
    >
      {actionError && <Notice tone="danger" message={actionError} />}
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Labor, a part or a fee"
        rules={{ validate: validateLineDescription }}
      />
      {description !== lineItem?.description && (
        <PriceBookSuggestions
          items={rankedItems}
          query={description}
          onSelect={addSuggestion}
        />
      )}
      <ButtonRow>
        <TextField
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
          rules={{ validate: validateQuantity }}
        />
        <UnitPriceField control={control} />
      </ButtonRow>
      <View>
        <SwitchField control={control} name="taxable" label="Taxable" />
        {isManager && (
          <SwitchField
            control={control}
            name="savesToPriceBook"
            label={priceBookItem ? 'Update price book' : 'Save to price book'}
          />
        )}
      </View>
    </FormSheet>
  );
};

export default LineItemSheet;
