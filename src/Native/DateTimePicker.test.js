import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { pressButton, renderElement } from '../../test/renderScreen';
import { DateTimePicker as AndroidPicker } from './DateTimePicker.android';
import { DateTimePicker as IosPicker } from './DateTimePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="NativePicker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const SELECTED_DATE = new Date('2027-03-09T16:30:00Z');

const buildProps = () => ({
  mode: 'time',
  label: 'Start',
  value: new Date('2027-03-09T15:00:00Z'),
  timeZone: 'America/Chicago',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test('Done confirms the selected date', async () => {
    const props = buildProps();
    await renderElement(<IosPicker {...props} />);

    const picker = await screen.findByTestId('NativePicker');
    fireEvent(picker, 'valueChange', {}, SELECTED_DATE);
    await pressButton('Done');

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  test('the picker shows the given time zone', async () => {
    await renderElement(<IosPicker {...buildProps()} />);

    expect(await screen.findByTestId('NativePicker')).toHaveProp(
      'timeZoneName',
      'America/Chicago',
    );
  });
});

describe('on Android', () => {
  test('the dialog opens once, in the given time zone', () => {
    render(<AndroidPicker {...buildProps()} />);

    screen.rerender(<AndroidPicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open.mock.calls).toEqual([
      [expect.objectContaining({ timeZoneName: 'America/Chicago' })],
    ]);
  });

  test('a selection reaches the latest onConfirm', () => {
    const props = buildProps();
    render(<AndroidPicker {...buildProps()} />);
    screen.rerender(<AndroidPicker {...props} />);

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('dismissing the dialog cancels', () => {
    const props = buildProps();
    render(<AndroidPicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    render(<AndroidPicker {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
