import { screen } from '@testing-library/react-native';

import { buildClient, buildEstimate } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

test('a sent estimate past its date is listed under Expired only', async () => {
  const client = buildClient();
  await renderScreen(ROUTES.ESTIMATES, {
    params: { filter: 'sent' },
    clients: [client],
    estimates: [
      buildEstimate({ clientId: client.id, expiryDate: '2020-01-01' }),
    ],
  });
  expect(screen.getByText('No sent estimates.')).toBeOnTheScreen();

  await pressButton('Expired 1', 'radio');

  expect(
    screen.getByRole('button', {
      name: 'Dana Reyes, EST-0001, Replace furnace, $110.00, Expired',
    }),
  ).toBeOnTheScreen();
});
