import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../../../test/factories';
import { pressButton, renderElement } from '../../../test/renderScreen';
import ClientPickerSheet from './ClientPickerSheet';

const dana = buildClient({ phone: '(937) 555-0142' });

const renderPicker = async clients => {
  const onSelect = jest.fn();
  await renderElement(
    <ClientPickerSheet onSelect={onSelect} onClose={jest.fn()} />,
    { clients },
  );
  return onSelect;
};

test('archived clients are not offered', async () => {
  await renderPicker([
    dana,
    buildClient({ name: 'Tom Whitaker', archived: true }),
  ]);

  expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  expect(screen.queryByText('Tom Whitaker')).toBeNull();
});

test('a searched name becomes a new client', async () => {
  const onSelect = await renderPicker([dana]);
  fireEvent.changeText(
    screen.getByLabelText('Search clients'),
    'Priya Natarajan',
  );

  await pressButton(/^New client/);
  await pressButton('Add client');

  expect(onSelect).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Priya Natarajan' }),
  );
});

test('the duplicate warning selects the existing client', async () => {
  const onSelect = await renderPicker([dana]);
  await pressButton('New client');
  fireEvent.changeText(screen.getByLabelText('Phone'), '937-555-0142');

  await pressButton('Use Dana Reyes');

  expect(onSelect).toHaveBeenCalledWith(dana);
});

test('Back asks before it discards a typed client', async () => {
  await renderPicker([dana]);
  await pressButton('New client');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Priya Natarajan');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya Natarajan');
});
