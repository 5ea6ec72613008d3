import { screen } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildInvoice,
  buildLineItem,
  buildPriceBookItem,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { selectInvoiceById } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';

const renderPriceBook = options =>
  renderScreen(ROUTES.PRICE_BOOK, {
    priceBookItems: [buildPriceBookItem()],
    ...options,
  });

test('a price change leaves an existing draft as it is', async () => {
  const draft = buildInvoice({
    status: 'draft',
    lineItems: [
      buildLineItem({ description: 'Flame sensor', unitPriceCents: 1000 }),
    ],
  });
  const { store, user } = await renderPriceBook({ invoices: [draft] });

  await pressButton('Flame sensor, $10.00');
  await user.paste(await screen.findByLabelText('Unit price'), '12');
  await pressButton('Save item');

  await screen.findByRole('button', { name: /^Flame sensor.*\$12\.00$/ });
  expect(selectInvoiceById(store.getState(), draft.id)).toEqual(draft);
});

test('a second item with the same description is refused', async () => {
  const { user } = await renderPriceBook();

  await pressButton('New item');
  await user.paste(
    await screen.findByLabelText('Description'),
    'FLAME sensor ',
  );
  await pressButton('Save item');

  expect(
    await screen.findByText(/already in your price book/),
  ).toBeOnTheScreen();
});

test('Delete asks first, then removes the item', async () => {
  const { store } = await renderPriceBook();

  await pressButton(/^Flame sensor/);
  await pressButton('Delete');
  await pressButton('Delete item');

  await screen.findByText('Save your usual prices.');
  expect(getQueuedChanges(store)).toMatchObject([{ op: 'delete' }]);
});
