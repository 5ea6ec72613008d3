import { submitSignIn } from '../../browser/device';
import { UNAFFILIATED_LOGIN } from '../../seed/logins';
import { TEST_PASSWORD } from '../../stack/accounts';

/** Runs in the page. Makes the secure store's stand-in never answer. */
const holdSecureStore = () => {
  Storage.prototype.getItem = () => new Promise(() => {});
};

export default [
  {
    name: 'launch',
    arrange: async ({ page }) => {
      await page.addInitScript(holdSecureStore);
      await page.reload();
    },
  },
  { name: 'form', arrange: ({ page }) => page.getByLabel('Email').waitFor() },
  {
    name: 'no-organisation',
    arrange: async ({ page }) => {
      await submitSignIn(page, {
        ...UNAFFILIATED_LOGIN,
        password: TEST_PASSWORD,
      });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'offline',
    arrange: async ({ device, page, seed }) => {
      await page.getByLabel('Email').waitFor();
      await device.setOffline(true);
      await submitSignIn(page, seed.members.owner);
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'form-errors', arrange: ({ device }) => device.tap(/^Sign in$/) },
  { name: 'server', arrange: ({ device }) => device.tap('Change server') },
  {
    name: 'hosted-page',
    arrange: ({ device }) => device.tap('Use the sign-in page'),
  },
  {
    name: 'hosted-page-failed',
    arrange: async ({ device, page }) => {
      await page.route('**/app/sign-in*', route => route.abort());
      await device.tap('Use the sign-in page');
      await page.getByText("Couldn't sign in").waitFor();
    },
  },
];
