import fs from 'node:fs';
import { findAccessibilityViolations } from '../../dev/browser/accessibility';
import { waitForMailedLink } from '../../dev/browser/website';
import { expectVisible, openDevice, stack } from './support';
import { createBillingBusiness, LINE_ITEMS } from './support/billing';

test('the link in an invoice mail shows how to pay and downloads the PDF', async () => {
  const { api, client } = await createBillingBusiness();
  const email = `${client.id}@client.example`;
  await api.patch('/organisation', { paymentInstructions: 'Mail a check.' });
  await api.patch(`/clients/${client.id}`, { email });
  const invoice = await api.post('/invoices', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  await api.post(`/invoices/${invoice.id}/emails`, {});

  const { page } = await openDevice({
    url: await waitForMailedLink(stack.services.mail.url, email),
  });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download PDF' }).click(),
  ]);

  await expectVisible(page.getByText('Mail a check.'));
  expect(download.suggestedFilename()).toBe('INV-0001.pdf');
  expect(fs.readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF/);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('at 200% text the balance stays on one line', async () => {
  const { api, client } = await createBillingBusiness();
  const { id } = await api.post('/invoices', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  const { publicToken } = await api.patch(`/invoices/${id}`, {
    status: 'sent',
  });
  const { page } = await openDevice({
    url: `${stack.url}/documents/${publicToken}`,
  });

  const lineCount = await page
    .getByRole('region', { name: 'Summary' })
    .getByText('$')
    .evaluate(element => {
      document.documentElement.style.fontSize = '200%';
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getClientRects().length;
    });

  expect(lineCount).toBe(1);
});

test('a client declines an estimate on its page', async () => {
  const { api, client } = await createBillingBusiness();
  const { id } = await api.post('/estimates', {
    clientId: client.id,
    lineItems: LINE_ITEMS,
  });
  const path = `/estimates/${id}`;
  const { publicToken } = await api.patch(path, { status: 'sent' });
  const { page } = await openDevice({
    url: `${stack.url}/documents/${publicToken}`,
  });

  await page.getByText("I don't want to go ahead").click();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Decline estimate' }).click();

  await expectVisible(page.getByText('This estimate was declined.'));
  expect(await api.get(path)).toMatchObject({ status: 'declined' });
});
