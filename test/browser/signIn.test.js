import { submitSignIn } from '../../dev/browser/device';
import {
  createBusiness,
  createUnaffiliatedLogin,
} from '../../dev/stack/accounts';
import { expectHidden, expectVisible, openDevice, stack } from './support';

test('acceptance check 1: Sign-in without an organisation', async () => {
  const { owner } = await createBusiness(stack);
  const { page } = await openDevice();

  await submitSignIn(page, await createUnaffiliatedLogin(stack, owner));

  await expectVisible(
    page.getByText(
      'No business account found — ask your administrator to invite you.',
    ),
  );
  await expectHidden(page.getByRole('tab'));
});

test('a member stays signed in across a restart, until they sign out', async () => {
  const { owner } = await createBusiness(stack);
  const { page, tap, openTab, restart } = await openDevice({ member: owner });

  await restart();
  await openTab('More');
  await tap('Settings');
  await tap('Sign out');

  await expectVisible(page.getByRole('button', { name: 'Forgot password?' }));
});
