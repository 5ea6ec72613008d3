import { useForm, useFormState } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Notice, Sheet, TextField } from '../../../Control';
import { describeFailure } from '../../../Core/changeDescription';
import { listEditableFields } from '../../../Core/changeFields';
import { formatDecimal, parseDecimal } from '../../../Core/decimal';
import { formatMoneyInput, parseMoney } from '../../../Core/money';
import { editChange } from '../../../Redux/Queue/reviewThunks';
import { selectOrganisation } from '../../../Redux/Records/recordSelectors';

const TEXT_INPUT = { format: text => text, parse: text => text.trim() };
const NUMBER_PROPS = { inputMode: 'decimal' };

// `parse` returns null for text that is not a value of the type.
const INPUT_TYPES = {
  text: TEXT_INPUT,
  longText: { ...TEXT_INPUT, props: { multiline: true } },
  money: { format: formatMoneyInput, parse: parseMoney, props: NUMBER_PROPS },
  decimal: {
    format: value => formatDecimal(value),
    parse: text => parseDecimal(text),
    props: NUMBER_PROPS,
  },
};

/** Lets the user retype the text and numbers of a rejected change. The server validates the result. */
const EditChangeSheet = ({ change, onClose }) => {
  const dispatch = useDispatch();
  const organisation = useSelector(selectOrganisation);
  const fields = listEditableFields(change);
  const mapFields = getValue =>
    Object.fromEntries(
      fields.map(item => [item.field, getValue(item, INPUT_TYPES[item.type])]),
    );
  const { control, handleSubmit, setError } = useForm({
    defaultValues: mapFields(({ value }, { format }) =>
      value === null ? '' : format(value, organisation),
    ),
  });
  const { isDirty, errors } = useFormState({ control });
  const saveError = errors.root?.message;

  const saveChange = async texts => {
    const values = mapFields(({ field }, { parse }) =>
      parse(texts[field], organisation),
    );
    try {
      await dispatch(editChange(change.id, values));
      onClose();
    } catch (error) {
      setError('root', { message: error.message });
    }
  };

  return (
    <Sheet
      title="Edit change"
      subtitle={change.label}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button label="Save and sync" onPress={handleSubmit(saveChange)} />
      }
    >
      <Notice
        tone={saveError ? 'danger' : 'warning'}
        message={saveError ?? describeFailure(change)}
      />
      {fields.map(({ field, label, type }) => (
        <TextField
          key={field}
          control={control}
          name={field}
          label={label}
          rules={{
            validate: text =>
              INPUT_TYPES[type].parse(text, organisation) !== null ||
              'Enter a number.',
          }}
          {...INPUT_TYPES[type].props}
        />
      ))}
    </Sheet>
  );
};

export default EditChangeSheet;
