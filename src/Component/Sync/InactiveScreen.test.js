import { act } from '@testing-library/react-native';
import { buildInvoice, buildPendingChange } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { buildInsert } from '../../Core/changes';
import { closeSession } from '../../Redux/Session/sessionThunks';
import { ROUTES } from '../../routeNames';

test('an inactive member can share their unsent changes as text', async () => {
  const payment = buildInsert('payments', {
    invoiceId: buildInvoice().id,
    amountCents: 5000,
    method: 'cash',
  });
  const changes = [buildPendingChange(payment, { label: 'INV-0001' })];
  const { store, platform } = await renderScreen(ROUTES.MORE, {
    queue: { changes },
  });
  await act(() => store.dispatch(closeSession('inactive')));

  await pressButton('Share');

  expect(platform.fileSharer.sharedTexts[0].message).toContain(
    'New payment (INV-0001)\nAmount: $50.00\nMethod: Cash',
  );
});
