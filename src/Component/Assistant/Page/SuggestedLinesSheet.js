import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AmountField,
  ButtonRow,
  Divider,
  FormSheet,
  IconButton,
  showToast,
  TextField,
} from '../../../Control';
import { formatDecimal, parseDecimal } from '../../../Core/decimal';
import {
  validateLineDescription,
  validateQuantity,
  validateUnitPrice,
} from '../../../Core/lineItemRules';
import { formatMoneyInput, parseMoney } from '../../../Core/money';
import { formatCount } from '../../../Core/text';
import { addLineItems } from '../../../Redux/Assistant/assistantTargets';
import { selectOrganisation } from '../../../Redux/Records/recordSelectors';
import { SPACING } from '../../../Themes';

/** Lets the member edit and confirm suggested lines before they are added to target. */
const SuggestedLinesSheet = ({ lineItems, target, onClose }) => {
  const dispatch = useDispatch();
  const organisation = useSelector(selectOrganisation);
  const form = useForm({
    defaultValues: {
      lines: lineItems.map(lineItem => ({
        description: lineItem.description,
        quantity: formatDecimal(lineItem.quantity),
        unitPrice: formatMoneyInput(lineItem.unitPriceCents, organisation),
      })),
    },
  });
  const { control } = form;
  const { fields, remove } = useFieldArray({ control, name: 'lines' });

  const addLines = async ({ lines }) => {
    const confirmedLines = lines.map(line => ({
      description: line.description.trim(),
      quantity: parseDecimal(line.quantity),
      unitPriceCents: parseMoney(line.unitPrice, organisation),
    }));
    await dispatch(addLineItems(target, confirmedLines));
    showToast({
      message: `Added ${formatCount(lines.length, 'line')} to the ${target.parentType}.`,
    });
  };

  return (
    <FormSheet
      form={form}
      title="Suggested line items"
      subtitle={`Check them before they go on the ${target.parentType}.`}
      submitLabel={`Add ${formatCount(fields.length, 'line')}`}
      onSave={addLines}
      onClose={onClose}
    >
      {fields.map((line, index) => (
        <View key={line.id} style={styles.line}>
          {index > 0 && <Divider style={styles.divider} />}
          <TextField
            control={control}
            name={`lines.${index}.description`}
            label={`Line ${index + 1}`}
            rules={{ validate: validateLineDescription }}
            trailing={
              fields.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove line ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )
            }
          />
          <ButtonRow>
            <TextField
              control={control}
              name={`lines.${index}.quantity`}
              label="Quantity"
              aria-label={`Quantity of line ${index + 1}`}
              rules={{ validate: validateQuantity }}
              inputMode="decimal"
            />
            <AmountField
              control={control}
              name={`lines.${index}.unitPrice`}
              label="Unit price"
              aria-label={`Unit price of line ${index + 1}`}
              rules={{
                validate: text => validateUnitPrice(text, organisation),
              }}
            />
          </ButtonRow>
        </View>
      ))}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  line: { gap: SPACING.sm },
  divider: { marginBottom: SPACING.sm },
});

export default SuggestedLinesSheet;
