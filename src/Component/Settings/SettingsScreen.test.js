import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getQueuedChanges } from '../../../test/createTestStore';
import { buildMember } from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { updateOrganisation } from '../../Redux/Organisation/organisationThunks';
import { selectOrganisation } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { PALETTES } from '../../Themes';

const technician = buildMember({ role: 'technician' });

const submitField = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
};

describe('Settings', () => {
  test('the Dark appearance applies at once', async () => {
    await renderScreen(ROUTES.SETTINGS);

    await pressButton('Dark', 'radio');

    expect(screen.getByText('Morgan Ellis')).toHaveStyle({
      color: PALETTES.dark.text,
    });
  });

  test('an owner changes the default tax rate', async () => {
    const { store } = await renderScreen(ROUTES.SETTINGS);
    await pressButton('Default tax rate, 10%');

    await submitField('Tax rate (%)', '7.25');

    expect(getQueuedChanges(store)).toMatchObject([
      {
        table: 'organisations',
        payload: { changedFields: { defaultTaxRate: 7.25 } },
      },
    ]);
  });

  test('a tax rate above 30 is refused', async () => {
    await renderScreen(ROUTES.SETTINGS);
    await pressButton(/^Default tax rate/);

    await submitField('Tax rate (%)', '31');

    expect(screen.getByRole('alert')).toHaveTextContent(/0 to 30/);
  });

  test('a technician sees their role and card acceptance, but not the tax rate', async () => {
    await renderScreen(ROUTES.SETTINGS, { member: technician });

    expect(screen.getByText('Technician')).toBeOnTheScreen();
    expect(screen.getByText('Card acceptance')).toBeOnTheScreen();
    expect(screen.queryByText('Default tax rate')).toBeNull();
  });

  test('Sign out returns to Sign In', async () => {
    await renderScreen(ROUTES.SETTINGS);

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('Sign out asks first when changes are unsent', async () => {
    const { store } = await renderScreen(ROUTES.SETTINGS);
    await act(() => store.dispatch(updateOrganisation({ defaultTaxRate: 5 })));

    await pressButton('Sign out');

    expect(screen.getByText('1 change not synced yet')).toBeOnTheScreen();
  });
});

describe('Service types', () => {
  const expectTypes = (store, expected) =>
    waitFor(() =>
      expect(selectOrganisation(store.getState()).serviceTypes).toEqual(
        expected,
      ),
    );

  test('a new type is appended', async () => {
    const { store } = await renderScreen(ROUTES.SERVICE_TYPES);
    await pressButton('Add service type');

    await submitField('Name', 'Duct cleaning');

    await expectTypes(store, [
      'Repair',
      'Maintenance',
      'Installation',
      'Duct cleaning',
    ]);
  });

  test('a repeated name is refused', async () => {
    await renderScreen(ROUTES.SERVICE_TYPES);
    await pressButton('Add service type');

    await submitField('Name', 'repair');

    expect(screen.getByRole('alert')).toHaveTextContent(/already in the list/);
  });

  test.each([
    ['Move to top', ['Maintenance', 'Repair', 'Installation']],
    [/^Remove/, ['Repair', 'Installation']],
  ])('%s changes the list', async (action, expected) => {
    const { store } = await renderScreen(ROUTES.SERVICE_TYPES);

    await pressButton('Maintenance');
    await pressButton(action);

    await expectTypes(store, expected);
  });
});

test.each([
  ['an admin', buildMember({ role: 'admin' }), 1],
  ['no technician', technician, 0],
])('More offers the Dashboard to %s', async (_name, member, expectedCount) => {
  await renderScreen(ROUTES.MORE, { member });

  expect(screen.queryAllByRole('button', { name: /^Dashboard/ })).toHaveLength(
    expectedCount,
  );
});
