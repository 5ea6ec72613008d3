import { findAccessibilityViolations } from '../../dev/browser/accessibility';
import { submitSignIn } from '../../dev/browser/device';
import {
  clickButton,
  clickLink,
  fillFields,
  readSetupLink,
  signInToWebsite,
  waitForMailedLink,
} from '../../dev/browser/website';
import { createBusiness } from '../../dev/stack/accounts';
import { openApiSession } from '../../dev/stack/apiSession';
import { startStack } from '../../dev/stack/startStack';
import { expectVisible, openDevice, stack } from './support';

const NEW_PASSWORD = 'a brand new password';

const expectAccessible = async page =>
  expect(await findAccessibilityViolations(page)).toEqual([]);

describe('on an empty database', () => {
  let emptyStack;
  beforeAll(async () => {
    emptyStack = await startStack();
  });
  afterAll(() => emptyStack.stop());

  test('the logged set-up link creates the business in the region of the browser, once', async () => {
    const login = { email: 'alex@example.com', password: NEW_PASSWORD };
    const url = readSetupLink(emptyStack);
    const { page } = await openDevice({
      url,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
    });
    await expectAccessible(page);

    await fillFields(page, {
      'Business name': 'Barlow Locks',
      'Your name': 'Alex Barlow',
      Email: login.email,
      Password: login.password,
    });
    await clickButton(page, 'Create business');

    await expectVisible(page.getByText('Your business is ready.'));
    await expectAccessible(page);
    const api = await openApiSession(emptyStack.url, login);
    expect(await api.get('/organisation')).toMatchObject({
      name: 'Barlow Locks',
      country: 'GB',
      currency: 'GBP',
      timezone: 'Europe/London',
    });
    expect((await fetch(url)).status).toBe(404);
  });
});

test('a technician invited by mail joins and signs in to the app', async () => {
  const { id, owner } = await createBusiness(stack);
  const login = { email: `${id}@example.com`, password: NEW_PASSWORD };
  const office = await openDevice({ url: stack.url });
  await signInToWebsite(office.page, owner, 'Team');
  await fillFields(office.page, { Name: 'Sam Okafor', Email: login.email });
  await clickButton(office.page, 'Send invitation');
  await expectVisible(office.page.getByText('Invitation sent.'));
  await expectAccessible(office.page);

  const { page } = await openDevice({
    url: await waitForMailedLink(stack.services.mail.url, login.email),
  });
  await expectAccessible(page);
  await fillFields(page, { Password: login.password });
  await clickButton(page, 'Join the team');
  await expectVisible(page.getByText('Welcome to the team.'));

  const phone = await openDevice({ member: login });
  await expectVisible(phone.page.getByText('No jobs today.'));
});

test('the Copy button puts a working invitation link on the clipboard', async () => {
  const { owner } = await createBusiness(stack);
  const { page } = await openDevice({
    url: stack.url,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await signInToWebsite(page, owner, 'Team');
  await fillFields(page, { Name: 'Jo Park', Email: 'jo@example.com' });
  await clickButton(page, 'Get a link to copy');

  await clickButton(page, 'Copy');

  await expectVisible(page.getByText('Copied'));
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expectVisible(page.getByText('Join Northside Heating'));
});

test('a mailed reset link changes the password and signs out the phone', async () => {
  const { owner } = await createBusiness(stack);
  const phone = await openDevice({ member: owner });
  const { page } = await openDevice({ url: stack.url });
  await expectAccessible(page);
  await clickLink(page, 'Forgot password?');
  await expectVisible(page.getByText('Send reset link'));
  await expectAccessible(page);
  await fillFields(page, { Email: owner.email });
  await clickButton(page, 'Send reset link');
  await expectVisible(page.getByText('Check your email'));

  await page.goto(
    await waitForMailedLink(stack.services.mail.url, owner.email),
  );
  await expectAccessible(page);
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await clickButton(page, 'Save password');

  await expectVisible(page.getByText('Your password is changed.'));
  await expectVisible(phone.page.getByLabel('Password', { exact: true }));
  await submitSignIn(phone.page, { ...owner, password: NEW_PASSWORD });
  await expectVisible(phone.page.getByRole('tab', { name: 'Schedule' }));
});

test('the hosted page signs the app in, after a mistyped password', async () => {
  const { owner } = await createBusiness(stack);
  const { page, tap } = await openDevice();
  await tap('Use the sign-in page');
  const hostedPage = page.frameLocator('iframe');
  await submitSignIn(hostedPage, { ...owner, password: 'mistyped' });
  await expectVisible(hostedPage.getByRole('alert'));

  await submitSignIn(hostedPage, owner);

  await expectVisible(page.getByRole('tab', { name: 'Schedule' }));
});

test.each([
  ['dark', 'light', 'rgb(14, 19, 26)'],
  ['light', 'dark', 'rgb(241, 242, 247)'],
])(
  'the hosted page is %s as the app asks, on a %s system',
  async (appearance, colorScheme, expectedColor) => {
    const { page } = await openDevice({
      url: `${stack.url}/app/sign-in`,
      query: { appearance },
      colorScheme,
    });

    expect(
      await page.evaluate(
        () => getComputedStyle(document.body).backgroundColor,
      ),
    ).toBe(expectedColor);
    await expectAccessible(page);
  },
);

test('leaving the Business page with unsaved changes asks first', async () => {
  const { owner } = await createBusiness(stack);
  const { page } = await openDevice({ url: stack.url });
  await signInToWebsite(page, owner, 'Business');
  await fillFields(page, { 'Licence number': 'HVAC-1' });
  const dismissedDialogType = page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.type();
  });

  await page.getByRole('link', { name: 'Team' }).click({ noWaitAfter: true });

  expect(await dismissedDialogType).toBe('beforeunload');
  await clickButton(page, 'Save changes');
  await expectVisible(page.getByText('Changes saved.'));
  await expectAccessible(page);
  expect((await owner.api.get('/organisation')).licenceNumber).toBe('HVAC-1');
});
