import { addDays, DAY_MS, getToday } from '../../../src/Core/dates';
import { buildJobTimes } from '../../../src/Core/jobTimes';
import {
  clickButton,
  clickLink,
  fillFields,
  signInToWebsite,
  waitForMail,
} from '../../browser/website';
import { createSingleJobBusiness } from '../singleJobBusiness';

/** `sendMail(context)` causes one mail, and returns its recipient's address. */
const buildScene = (name, sendMail) => ({
  name,
  isWebsite: true,
  prepare: createSingleJobBusiness,
  arrange: async context => {
    const { page, stack } = context;
    const email = await sendMail(context);
    const { html } = await waitForMail(stack.services.mail.url, email);
    await page.goto('about:blank');
    await page.setContent(html);
  },
});

const setClientEmail = async ({ owner, client }) => {
  const email = `${client.id}@client.example`;
  await owner.api.patch(`/clients/${client.id}`, { email });
  return email;
};

/** The server looks for due reminders when it starts. */
const sendReminder = async ({ stack, fixture }, setting) => {
  const email = await setClientEmail(fixture);
  await fixture.owner.api.patch('/organisation', { [setting]: true });
  await stack.stopServer();
  await stack.startServer();
  return email;
};

export default [
  buildScene('invitation', async ({ page, fixture }) => {
    const email = 'jo.lindqvist@example.com';
    await signInToWebsite(page, fixture.owner, 'Team');
    await fillFields(page, { Name: 'Jo Lindqvist', Email: email });
    await clickButton(page, 'Send invitation');
    return email;
  }),
  buildScene('password-reset', async ({ page, fixture: { owner } }) => {
    await clickLink(page, 'Forgot password?');
    await fillFields(page, { Email: owner.email });
    await clickButton(page, 'Send reset link');
    return owner.email;
  }),
  buildScene('invoice', async ({ fixture }) => {
    const email = await setClientEmail(fixture);
    await fixture.owner.api.post(`/invoices/${fixture.invoice.id}/emails`, {});
    return email;
  }),
  buildScene('overdue-reminder', async context => {
    const { owner, client, job } = context.fixture;
    const today = getToday(context.seed.timezone);
    const { id } = await owner.api.post('/invoices', {
      clientId: client.id,
      lineItems: [
        { description: job.title, quantity: 1, unitPriceCents: 18900 },
      ],
    });
    await owner.api.patch(`/invoices/${id}`, {
      status: 'sent',
      issueDate: addDays(today, -21),
      dueDate: addDays(today, -7),
    });
    return sendReminder(context, 'overdueRemindersEnabled');
  }),
  buildScene('visit-reminder', async context => {
    const { owner, job } = context.fixture;
    await owner.api.patch(
      `/jobs/${job.id}`,
      buildJobTimes(Date.now() + DAY_MS),
    );
    return sendReminder(context, 'visitRemindersEnabled');
  }),
];
