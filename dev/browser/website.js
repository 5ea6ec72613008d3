import fs from 'node:fs';
import { waitUntil } from '../stack/network';
import { submitSignIn } from './device';

export const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

export const clickLink = (page, name) =>
  page.getByRole('link', { name }).click();

/** Fills each field of `valuesByLabel`. A label matches with or without its "(optional)" suffix. */
export const fillFields = async (page, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page
      .getByLabel(label, { exact: true })
      .or(page.getByLabel(`${label} (optional)`, { exact: true }))
      .fill(value);
  }
};

/** Signs in on the website that `page` shows, then opens the tab `tabName`. */
export const signInToWebsite = async (page, member, tabName) => {
  await submitSignIn(page, member);
  await page.getByRole('button', { name: 'Sign out', exact: true }).waitFor();
  if (tabName) {
    await page
      .getByRole('navigation')
      .getByRole('link', { name: tabName })
      .click();
  }
};

/** Uploads `file` (a path, or Playwright's `{name, mimeType, buffer}`) on the Import page. */
export const uploadImportFile = async (page, file) => {
  await page.getByLabel('File', { exact: true }).setInputFiles(file);
  await clickButton(page, 'Upload and preview');
  await page.getByRole('button', { name: 'Discard' }).waitFor();
};

/** Returns the set-up link that the server of `stack` logged at its first start. */
export const readSetupLink = stack =>
  /http[^"]+\/setup\/\w+/.exec(fs.readFileSync(stack.logFile, 'utf8'))[0];

/** Waits for a mail to `email` and returns it. */
export const waitForMail = (mailSinkUrl, email) =>
  waitUntil(
    async () => {
      const messages = await (await fetch(`${mailSinkUrl}/messages`)).json();
      return messages.find(({ to }) => to === email);
    },
    { description: `a mail to ${email}` },
  );

/** Waits for a mail to `email` and returns the link in it. */
export const waitForMailedLink = async (mailSinkUrl, email) =>
  /http\S+/.exec((await waitForMail(mailSinkUrl, email)).text)[0];
