import path from 'node:path';
import { submitSignIn } from '../../browser/device';
import {
  clickButton,
  clickLink,
  fillFields,
  readSetupLink,
  signInToWebsite,
  uploadImportFile,
} from '../../browser/website';
import { createBusiness } from '../../stack/accounts';
import { withSystemRole } from '../../stack/database';
import { SERVER_DIRECTORY } from '../../stack/paths';
import { startStack } from '../../stack/startStack';

const getSamplePath = fileName =>
  path.join(SERVER_DIRECTORY, 'internal/importer/testdata', fileName);

const openTab = (tabName, arrange) => ({
  arrange: async context => {
    await signInToWebsite(context.page, context.seed.members.owner, tabName);
    await arrange?.(context);
  },
});

const openTabOfNewBusiness = (tabName, arrange) => ({
  prepare: async ({ stack }) => ({ business: await createBusiness(stack) }),
  arrange: async context => {
    const { owner } = context.fixture.business;
    await signInToWebsite(context.page, owner, tabName);
    await arrange?.(context);
  },
});

const createInvitationLink = async ({ page }) => {
  await fillFields(page, { Name: 'Jo Lindqvist', Email: 'jo@example.com' });
  await clickButton(page, 'Get a link to copy');
  return page.getByLabel('Invitation link').inputValue();
};

const openTechnician = ({ page, seed }) =>
  clickLink(page, seed.members.technician.name);

const scenes = {
  'sign-in': {
    arrange: ({ page }) =>
      submitSignIn(page, { email: 'sam@example.com', password: 'mistyped' }),
  },
  'forgot-password': {
    arrange: ({ page }) => clickLink(page, 'Forgot password?'),
  },
  'reset-sent': {
    arrange: ({ page, stack }) =>
      page.goto(`${stack.url}/forgot-password?sent`),
  },
  'reset-password': openTabOfNewBusiness('Team', async ({ page, fixture }) => {
    await clickLink(page, fixture.business.owner.name);
    await clickButton(page, 'Get a password reset link');
    await page.goto(await page.getByLabel('Password reset link').inputValue());
  }),
  'expired-link': {
    arrange: ({ page, stack }) => page.goto(`${stack.url}/invitations/used`),
  },
  setup: {
    arrange: async ({ page }) => {
      const emptyStack = await startStack();
      await page
        .goto(readSetupLink(emptyStack), { waitUntil: 'networkidle' })
        .finally(emptyStack.stop);
    },
  },
  home: openTabOfNewBusiness(),
  'home-technician': {
    arrange: ({ page, seed }) => signInToWebsite(page, seed.members.technician),
  },
  team: openTab('Team', async context => {
    await createInvitationLink(context);
    await context.page.goto(`${context.stack.url}/team`);
  }),
  'invitation-link': openTabOfNewBusiness('Team', createInvitationLink),
  invitation: openTabOfNewBusiness('Team', async context =>
    context.page.goto(await createInvitationLink(context)),
  ),
  member: openTab('Team', openTechnician),
  deactivate: openTab('Team', async context => {
    await openTechnician(context);
    await clickLink(context.page, 'Deactivate');
  }),
  business: openTab('Business'),
  'business-error': openTabOfNewBusiness('Business', async ({ page }) => {
    await fillFields(page, { 'Tax rate (%)': '45' });
    await clickButton(page, 'Save changes');
  }),
  imports: openTabOfNewBusiness('Import', async ({ page, stack }) => {
    await uploadImportFile(page, getSamplePath('jobber.csv'));
    await page.goto(`${stack.url}/imports`);
  }),
  'import-preview': openTabOfNewBusiness('Import', ({ page }) =>
    uploadImportFile(page, getSamplePath('quickbooks-online.csv')),
  ),
  'import-encoding': openTabOfNewBusiness('Import', ({ page }) =>
    uploadImportFile(page, {
      name: 'customers.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Name\nAna Núñez\n', 'latin1'),
    }),
  ),
  'import-progress': openTabOfNewBusiness(
    'Import',
    async ({ page, stack, fixture }) => {
      await uploadImportFile(page, getSamplePath('jobber.csv'));
      await withSystemRole(stack.environment.DATABASE_URL, client =>
        client.query(
          `UPDATE imports SET status = 'running', total_count = 10000, processed_count = 6250
            WHERE org_id = $1`,
          [fixture.business.id],
        ),
      );
      await page.reload();
    },
  ),
  'import-result': openTabOfNewBusiness('Import', async ({ page }) => {
    await uploadImportFile(page, getSamplePath('spreadsheet.csv'));
    await clickButton(page, 'Import 2 clients');
    await page.getByText('Undo this import').click();
  }),
  exports: openTab('Export'),
};

export default Object.entries(scenes).map(([name, scene]) => ({
  ...scene,
  name,
  isWebsite: true,
}));
