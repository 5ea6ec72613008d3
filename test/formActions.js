import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getNoonDate } from '../src/Core/dates';
import { pressButton } from './renderScreen';

/** Chooses an option of the PickerField or PickerChip named `label`. On iOS the picker opens in a sheet. */
export const chooseOption = async (label, optionLabel) => {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) {
    await pressButton(new RegExp(`^${label}, `));
    await screen.findByRole('button', { name: 'Done' });
  }
  const picker = await waitFor(() =>
    screen.UNSAFE_getByProps({ prompt: label }),
  );
  const index = picker.props.children.findIndex(
    item => item.props.label === optionLabel,
  );
  fireEvent(picker, 'valueChange', String(index), index);
  if (hasSheet) {
    await pressButton('Done');
  }
};

const confirmPicker = async (label, buildDate) => {
  await pressButton(new RegExp(`^${label}, `));
  const picker = screen.getByTestId('DateTimePicker');
  fireEvent(picker, 'confirm', buildDate(picker.props.timeZone));
};

/** Sets the DateField named `label` to day (YYYY-MM-DD). */
export const chooseDate = (label, day) =>
  confirmPicker(label, timeZone => getNoonDate(day, timeZone));

/** Sets the TimeField named `label` to clockTime (HH:mm). */
export const chooseTime = (label, clockTime) =>
  confirmPicker(label, () => new Date(`2027-01-01T${clockTime}Z`));
