import { useForm } from 'react-hook-form';

import { TextField } from '../../../Control';
import FormSheet from '../../../Control/Sheet/FormSheet';
import { TEXT_RULES } from '../../../Core/limits';

/** Edits one long text and passes it, trimmed, to onSave. With emptyMessage the text is required. */
const TextSheet = ({
  label,
  initialText = '',
  emptyMessage,
  onSave,
  ...sheetProps
}) => {
  const form = useForm({ defaultValues: { text: initialText } });
  return (
    <FormSheet
      form={form}
      onSave={({ text }) => onSave(text.trim())}
      {...sheetProps}
    >
      <TextField
        control={form.control}
        name="text"
        label={label}
        multiline
        autoFocus
        rules={{
          validate: text =>
            text.trim() ? TEXT_RULES.validate(text) : emptyMessage,
        }}
      />
    </FormSheet>
  );
};

export default TextSheet;
