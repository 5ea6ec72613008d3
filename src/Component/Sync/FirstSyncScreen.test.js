import { screen } from '@testing-library/react-native';
import { renderElement } from '../../../test/renderScreen';
import FirstSyncScreen from './FirstSyncScreen';

test('the first sync shows a skeleton while online', async () => {
  await renderElement(<FirstSyncScreen />, { isOnline: true });

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test.each(['Retry', 'Sign out'])(
  'offline, the first sync offers %s',
  async name => {
    await renderElement(<FirstSyncScreen />, { isOnline: false });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
