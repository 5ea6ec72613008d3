import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { pressButton, renderElement } from '../../test/renderScreen';
import {
  AppText,
  Button,
  DateField,
  PickerField,
  showToast,
  TextField,
} from '.';

const FieldForm = ({ Field, defaultValue, onSave, ...fieldProps }) => {
  const { control, handleSubmit } = useForm({
    defaultValues: { value: defaultValue },
  });
  return (
    <>
      <Field control={control} name="value" {...fieldProps} />
      <Button
        label="Save"
        onPress={handleSubmit(({ value }) => onSave(value))}
      />
    </>
  );
};

test('a double tap runs a button once', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(async () => {});
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a button can be pressed again after its cooldown', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(2);
});

test("text follows the platform's text scale", async () => {
  await renderElement(<AppText>Dana</AppText>, { platform: { textScale: 2 } });

  expect(screen.getByText('Dana')).toHaveStyle({
    fontSize: 32,
    lineHeight: 44,
  });
});

test('a toast is announced', async () => {
  await renderElement(null);

  act(() => showToast({ message: 'Client saved.' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Client saved.',
  );
});

test('a field error is announced with its label', async () => {
  await renderElement(
    <FieldForm
      Field={TextField}
      label="Name"
      rules={{ required: 'Enter a name.' }}
    />,
  );

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Name: Enter a name.',
  );
});

test("a date field stores the day in the organisation's time zone", async () => {
  const onSave = jest.fn();
  await renderElement(
    <FieldForm
      Field={DateField}
      label="Due"
      timeZone="America/Chicago"
      onSave={onSave}
    />,
  );

  await pressButton(/^Due/);
  fireEvent(
    screen.getByTestId('DateTimePicker'),
    'confirm',
    new Date('2027-06-16T01:30:00Z'),
  );
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith('2027-06-15');
});

test('a picker field stores the value of the chosen option, null included', async () => {
  const onSave = jest.fn();
  const options = [
    { value: 'sam', label: 'Sam' },
    { value: null, label: 'Unassigned' },
  ];
  await renderElement(
    <FieldForm
      Field={PickerField}
      label="Assignee"
      options={options}
      defaultValue="sam"
      onSave={onSave}
    />,
  );

  if (Platform.OS === 'ios') {
    await pressButton('Assignee, Sam');
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '1', 1);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith(null);
});
