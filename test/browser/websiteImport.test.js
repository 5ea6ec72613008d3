import fs from 'node:fs';
import { findAccessibilityViolations } from '../../dev/browser/accessibility';
import {
  clickButton,
  signInToWebsite,
  uploadImportFile,
} from '../../dev/browser/website';
import { createBusiness } from '../../dev/stack/accounts';
import { expectHidden, expectVisible, openDevice, stack } from './support';

const WINDOWS_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Customer;Reach them on\r\nAna Núñez;937 555 0161\r\n;937 555 0163\r\n',
    'latin1',
  ),
};

const openWebsite = async tabName => {
  const { owner } = await createBusiness(stack);
  const { page } = await openDevice({ url: stack.url });
  await signInToWebsite(page, owner, tabName);
  return { owner, page };
};

const previewWindowsFile = async page => {
  await uploadImportFile(page, WINDOWS_FILE);
  await expectVisible(page.getByText("This file isn't UTF-8 text."));
  await page.getByLabel('Text encoding').selectOption('windows-1252');
  await clickButton(page, 'Update preview');
  await expectVisible(page.getByRole('button', { name: 'Import 1 client' }));
};

test('an owner chooses the encoding, corrects a column and imports', async () => {
  const { owner, page } = await openWebsite('Import');
  await previewWindowsFile(page);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByLabel('Reach them on').selectOption({ label: 'Phone' });
  await expectHidden(page.getByRole('button', { name: 'Import 1 client' }));
  await clickButton(page, 'Update preview');
  await clickButton(page, 'Import 1 client');

  await expectVisible(page.getByRole('heading', { name: 'Import finished' }));
  await expectVisible(page.getByText('Line 3 This row has no name.'));
  expect(await findAccessibilityViolations(page)).toEqual([]);
  expect((await owner.api.get('/clients')).items).toMatchObject([
    { name: 'Ana Núñez', phone: '937 555 0161' },
  ]);
});

test('imported clients appear on an open phone, and leave it on undo', async () => {
  const { owner, page } = await openWebsite('Import');
  const phone = await openDevice({ member: owner });
  await phone.openTab('Clients');
  await previewWindowsFile(page);
  await clickButton(page, 'Import 1 client');
  await expectVisible(phone.page.getByText('Ana Núñez'));

  await page.getByText('Undo this import').click();
  await clickButton(page, 'Remove these clients');

  await expectVisible(page.getByRole('heading', { name: 'Import undone' }));
  await expectVisible(phone.page.getByText('Add your first client.'));
});

test('an owner downloads the clients as CSV', async () => {
  const { owner, page } = await openWebsite('Export');
  await owner.api.post('/clients', { name: '=1+2' });
  const downloadEvent = page.waitForEvent('download');

  await clickButton(page, 'Download Clients');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^tallyvan-clients-.+\.csv$/);
  expect(fs.readFileSync(await download.path(), 'utf8')).toContain("\n'=1+2,");
});
