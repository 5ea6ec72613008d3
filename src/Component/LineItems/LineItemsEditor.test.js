import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildJob,
  buildLineItem,
  buildMember,
  buildPriceBookItem,
} from '../../../test/factories';
import { pressButton, renderElement } from '../../../test/renderScreen';
import LineItemsEditor from './LineItemsEditor';

const priceBookItems = [
  buildPriceBookItem({ description: 'Filter', unitPriceCents: 2400 }),
  buildPriceBookItem({ description: 'Flame sensor' }),
  buildPriceBookItem({ description: 'Labor', taxable: false }),
];

const renderEditor = async (lineItems, options) => {
  const onChange = jest.fn();
  const result = await renderElement(
    <LineItemsEditor lineItems={lineItems} onChange={onChange} />,
    options,
  );
  return { ...result, onChange };
};

const openNewLine = async () => {
  await pressButton('Add line item');
  await screen.findByLabelText('Description');
};

const listSuggestions = () =>
  screen
    .getAllByRole('button', { name: /, add$/ })
    .map(button => button.props.accessibilityLabel.split(',')[0]);

test('a price book item is added in two taps', async () => {
  const { onChange } = await renderEditor([buildLineItem({ sort: 4 })], {
    priceBookItems,
  });

  await openNewLine();
  await pressButton('Labor, $10.00, add');

  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  expect(onChange.mock.calls[0][0][1]).toEqual({
    id: expect.any(String),
    description: 'Labor',
    quantity: 1,
    unitPriceCents: 1000,
    taxable: false,
    sort: 5,
  });
});

test('suggestions match the typed text, most used first', async () => {
  const lineItems = [buildLineItem({ description: 'flame sensor' })];
  const { user } = await renderEditor([], {
    priceBookItems,
    jobs: [buildJob({ lineItems })],
  });

  await openNewLine();
  await user.paste(screen.getByLabelText('Description'), 'f');

  expect(listSuggestions()).toEqual(['Flame sensor', 'Filter']);
});

test('an owner saves a line into the price book', async () => {
  const { store, user, onChange } = await renderEditor([]);

  await openNewLine();
  await user.paste(screen.getByLabelText('Description'), 'Igniter');
  await user.paste(screen.getByLabelText('Unit price'), '$68.50');
  fireEvent(screen.getByLabelText('Save to price book'), 'valueChange', true);
  await pressButton('Add line');

  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  expect(getQueuedChanges(store)).toMatchObject([
    {
      table: 'price_book_items',
      payload: { description: 'Igniter', unitPriceCents: 6850 },
    },
  ]);
});

test('a technician cannot change the price book', async () => {
  await renderEditor([], { member: buildMember({ role: 'technician' }) });

  await openNewLine();

  expect(screen.queryByLabelText('Save to price book')).toBeNull();
});

test('invalid fields show their errors and change nothing', async () => {
  const { user, onChange } = await renderEditor([]);

  await openNewLine();
  await user.paste(screen.getByLabelText('Quantity'), '10000');
  await pressButton('Add line');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
  expect(onChange).not.toHaveBeenCalled();
});

test('Remove drops only the opened line', async () => {
  const keptLine = buildLineItem({ description: 'Filter' });
  const { onChange } = await renderEditor([buildLineItem(), keptLine]);

  await pressButton(/^Labor/);
  await pressButton('Remove');

  expect(onChange).toHaveBeenCalledWith([keptLine]);
});

test('a 201st line is refused', async () => {
  await renderEditor(Array.from({ length: 200 }, () => buildLineItem()));

  fireEvent.press(screen.getByLabelText('Add line item'));

  expect(await screen.findByText(/up to 200 line items/)).toBeOnTheScreen();
});
