import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, FormSheet, TextField } from '../../Control';
import { validateRequiredName } from '../../Core/limits';
import { SPACING } from '../../Themes';

const validateReason = text =>
  validateRequiredName(text, 'Choose or type a reason.');

/** Asks why before a destructive action, with usualReasons one tap away. Calls onSave(reason). */
const ReasonSheet = ({ usualReasons, hint, onSave, ...sheetProps }) => {
  const form = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet
      form={form}
      submitVariant="danger"
      onSave={values => onSave(values.reason.trim())}
      {...sheetProps}
    >
      <View style={styles.chips}>
        {usualReasons.map(usualReason => (
          <Chip
            key={usualReason}
            label={usualReason}
            selected={usualReason === reason}
            onPress={() =>
              form.setValue('reason', usualReason, { shouldValidate: true })
            }
          />
        ))}
      </View>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        returnKeyType="done"
        rules={{ validate: validateReason }}
      />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default ReasonSheet;
