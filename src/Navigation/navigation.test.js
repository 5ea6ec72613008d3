import { act, screen } from '@testing-library/react-native';
import { buildClient } from '../../test/factories';
import { runIdleCallbacks } from '../../test/fakes/idleCallbacks';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { historyReceived } from '../Redux/Records/recordsSlice';
import { ROUTES } from '../routeNames';
import { TAB_ROUTES } from './routeTables';

const findHiddenText = text =>
  screen.queryByText(text, { includeHiddenElements: true });

const passIdlePeriods = async periodCount => {
  for (let index = 0; index < periodCount; index++) {
    await act(async () => runIdleCallbacks());
  }
};

describe('a covered screen', () => {
  const receiveClientUnderSettings = async () => {
    const { store, navigation } = await renderScreen(ROUTES.CLIENTS);
    await act(async () => navigation.navigate(ROUTES.SETTINGS));
    const records = [buildClient({ name: 'Tom Whitaker' })];
    await act(async () =>
      store.dispatch(historyReceived({ collection: 'clients', records })),
    );
  };

  test('does not render a change at once', async () => {
    await receiveClientUnderSettings();

    expect(findHiddenText('Tom Whitaker')).toBeNull();
  });

  test('renders a change when the thread is idle', async () => {
    await receiveClientUnderSettings();

    await passIdlePeriods(2);

    expect(findHiddenText('Tom Whitaker')).not.toBeNull();
  });

  test('shows a change as soon as it is uncovered', async () => {
    await receiveClientUnderSettings();

    await pressButton('Back');

    expect(screen.getByText('Tom Whitaker')).toBeOnTheScreen();
  });
});

describe('a tab that has not been visited', () => {
  test('is mounted when the thread is idle', async () => {
    await renderScreen(ROUTES.TODAY);

    await passIdlePeriods(TAB_ROUTES.length);

    expect(findHiddenText('Price book')).not.toBeNull();
  });

  test('is not mounted while the records load', async () => {
    await renderScreen(ROUTES.TODAY, { isLoading: true });

    await passIdlePeriods(TAB_ROUTES.length);

    expect(findHiddenText('Price book')).toBeNull();
  });
});
