import { FAILURE_TRIGGER } from '../../services/assistantModel';
import { createBusiness } from '../../stack/accounts';

const HOUR_MS = 3_600_000;

// Each layout has a business of its own, so that its thread starts empty.
const prepare = async ({ stack }) => {
  const { owner } = await createBusiness(stack, {
    owner: { name: 'Sam Okafor' },
  });
  const client = await owner.api.post('/clients', {
    name: 'Dana Reyes',
    phone: '(217) 555-0142',
    email: 'dana@example.com',
  });
  await owner.api.post('/jobs', {
    clientId: client.id,
    title: 'No heat upstairs',
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  return { member: owner };
};

const buildScene = (name, buttonNames, finish) => ({
  name,
  prepare,
  arrange: async context => {
    await context.device.openTab('More');
    for (const buttonName of ['Assistant', ...buttonNames]) {
      await context.device.tap(buttonName);
    }
    await finish?.(context);
  },
});

const ATTACH_JOB = ['Attach a job', /^No heat upstairs/];
const waitForReply = ({ page }) =>
  page.getByRole('button', { name: 'Copy' }).waitFor();

const REQUEST_LIMIT = 30;

const prepareExhaustedLimit = async context => {
  const { member } = await prepare(context);
  for (let count = 0; count < REQUEST_LIMIT; count++) {
    await member.api.post('/assistant', { message: "What's on today?" });
  }
  return { member };
};

const sendFailingMessage = async ({ device, page }, message) => {
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await device.tap('Send');
  await page.getByRole('alert').waitFor();
};

/** Reports the assistant as not configured in each sync, and restarts the app to run one. */
const disableAssistant = async ({ device, page }) => {
  await page.route(/\/sync(\?|$)/, async route => {
    const json = await (await route.fetch()).json();
    json.services.assistant = false;
    await route.fulfill({ json });
  });
  await device.restart();
  await device.openTab('More');
  await device.tap('Assistant');
  await page.getByText("The assistant isn't connected yet.").waitFor();
};

export default [
  buildScene('empty', []),
  buildScene('attach', ['Attach a job']),
  buildScene(
    'draft',
    [...ATTACH_JOB, 'Draft a follow-up message'],
    waitForReply,
  ),
  buildScene('reply-menu', [
    ...ATTACH_JOB,
    'Draft a follow-up message',
    'More ways',
  ]),
  buildScene('line-items', [...ATTACH_JOB, 'Suggest line items'], waitForReply),
  buildScene('line-items-review', [
    ...ATTACH_JOB,
    'Suggest line items',
    'Review and add',
  ]),
  buildScene('writing', ATTACH_JOB, async ({ device, page }) => {
    await page.route('**/assistant', () => {});
    await device.tap('Draft a follow-up message');
  }),
  buildScene('error', [], context =>
    sendFailingMessage(context, FAILURE_TRIGGER),
  ),
  buildScene('offline', ["What's on today?"], async context => {
    await waitForReply(context);
    await context.device.setOffline(true);
    await sendFailingMessage(context, 'And tomorrow?');
  }),
  {
    ...buildScene('rate-limit', [], context =>
      sendFailingMessage(context, 'And tomorrow?'),
    ),
    prepare: prepareExhaustedLimit,
  },
  { name: 'not-configured', prepare, arrange: disableAssistant },
];
