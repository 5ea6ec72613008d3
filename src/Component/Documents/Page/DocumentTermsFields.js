import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AmountField,
  Button,
  ButtonRow,
  DateField,
  FormCard,
  SectionHeading,
  TextField,
} from '../../../Control';
import { TEXT_RULES } from '../../../Core/limits';
import { validateDiscount, validateTaxRate } from '../../../Core/lineItemRules';
import { calculateSubtotalCents } from '../../../Core/totals';
import { useMoney } from '../../../Hooks/useMoney';
import { useToday } from '../../../Hooks/useToday';
import { SPACING } from '../../../Themes';

const DocumentTermsFields = ({ form: { control, setValue }, dateField }) => {
  const { organisation } = useMoney();
  const today = useToday();
  const date = useWatch({ control, name: 'date' });

  return (
    <>
      <SectionHeading title="Details" />
      <FormCard>
        <ButtonRow>
          <AmountField
            control={control}
            name="discount"
            label="Discount"
            rules={{
              validate: (text, { lineItems }) =>
                validateDiscount(
                  text,
                  calculateSubtotalCents(lineItems),
                  organisation,
                ),
            }}
          />
          <TextField
            control={control}
            name="taxRate"
            label="Tax rate (%)"
            inputMode="decimal"
            selectTextOnFocus
            rules={{ validate: validateTaxRate }}
          />
        </ButtonRow>
        <View>
          <DateField
            control={control}
            name="date"
            label={dateField.label}
            placeholder={dateField.placeholder}
            timeZone={organisation.timezone}
            minimumDate={today}
          />
          {date !== null && !dateField.isRequired && (
            <Button
              variant="text"
              size="small"
              label={dateField.resetLabel}
              onPress={() => setValue('date', null, { shouldDirty: true })}
              style={styles.reset}
            />
          )}
        </View>
        <TextField
          control={control}
          name="message"
          label="Message to client"
          placeholder="Optional"
          multiline
          rules={TEXT_RULES}
        />
      </FormCard>
    </>
  );
};

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-start', marginBottom: -SPACING.md },
});

export default DocumentTermsFields;
