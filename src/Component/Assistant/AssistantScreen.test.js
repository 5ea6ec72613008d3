import Clipboard from '@react-native-clipboard/clipboard/jest/clipboard-mock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getQueuedChanges } from '../../../test/createTestStore';
import { buildClient, buildInvoice, buildJob } from '../../../test/factories';
import { buildResponse } from '../../../test/fakes/fetch';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const REPLY = 'Hi Dana, thanks for having us.';
const client = buildClient({ phone: '555-0142' });
const job = buildJob({
  clientId: client.id,
  description: 'Furnace short-cycles.',
});
const attachment = { contextType: 'job', contextId: job.id };

const buildMessage = (threadIndex, content) => ({
  id: `message-${threadIndex}`,
  threadIndex,
  role: threadIndex % 2 === 0 ? 'assistant' : 'user',
  content,
  createdAt: '2027-03-09T15:00:00Z',
  ...attachment,
});

const buildAnswer =
  reply =>
  ({ body }) => ({
    reply,
    messages: [buildMessage(2, reply), buildMessage(1, body.message)],
  });

const renderAssistant = async ({
  answer = buildAnswer(REPLY),
  getPage = { items: [], nextCursor: null },
  ...options
} = {}) => {
  const result = await renderScreen(ROUTES.ASSISTANT, {
    params: attachment,
    clients: [client],
    jobs: [job],
    routes: { 'POST /assistant': answer, 'GET /assistant/messages': getPage },
    ...options,
  });
  fireEvent(screen.getByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: { layout: { height: 700 } },
  });
  return result;
};

const renderWithReply = async options => {
  const result = await renderAssistant(options);
  await pressButton('Draft a follow-up message');
  await screen.findByRole('button', { name: 'Copy' });
  return result;
};

const sendMessage = async text => {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
};

const getLastQuestion = store =>
  store.fetch.requests.findLast(request => request.method === 'POST').body;

test('a suggested prompt is sent with the attachment and changes no record', async () => {
  const { store } = await renderWithReply();

  expect(getLastQuestion(store)).toEqual({
    message: 'Draft a follow-up message',
    ...attachment,
  });
  expect(getQueuedChanges(store)).toEqual([]);
});

test('a typing indicator shows until the reply arrives', async () => {
  let resolveAnswer;
  await renderAssistant({
    answer: request =>
      new Promise(
        resolve => (resolveAnswer = () => resolve(buildAnswer(REPLY)(request))),
      ),
  });

  await sendMessage('Hello');
  expect(
    screen.getByRole('progressbar', { name: 'The assistant is writing' }),
  ).toBeOnTheScreen();
  resolveAnswer();

  await screen.findByText(REPLY);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('Copy puts the reply on the clipboard', async () => {
  await renderWithReply();

  await pressButton('Copy');

  expect(Clipboard.setString).toHaveBeenCalledWith(REPLY);
});

test("Insert adds the reply to the job's notes, once", async () => {
  const { store } = await renderWithReply();

  await pressButton(/^Insert/);

  expect(
    await screen.findByRole('button', { name: /^Inserted/ }),
  ).toBeDisabled();
  expect(getQueuedChanges(store)).toMatchObject([
    { table: 'notes', payload: { jobId: job.id, body: REPLY } },
  ]);
});

test('a reply is appended to the description', async () => {
  const { store } = await renderWithReply();

  await pressButton('More ways to use this reply');
  await pressButton("Add to the job's description");

  await screen.findByText("Added to the job's description.");
  expect(getQueuedChanges(store)[0].payload.changedFields).toEqual({
    description: `Furnace short-cycles.\n\n${REPLY}`,
  });
});

test('a reply opens as a text to the client', async () => {
  await renderWithReply();

  await pressButton('More ways to use this reply');
  await pressButton('Text Dana Reyes');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/^sms:5550142.body=Hi%20Dana/),
    ),
  );
});

describe('suggested line items', () => {
  const answer = buildAnswer('Labor | 2 | $45.00\nFlame sensor | 1 | 10');

  test('are added as the user edited them', async () => {
    const { store } = await renderWithReply({ answer });
    await pressButton('Review and add');
    fireEvent.changeText(screen.getByLabelText('Quantity of line 1'), '1.5');
    await pressButton('Remove line 2');

    await pressButton('Add 1 line');

    expect(getQueuedChanges(store)).toMatchObject([
      {
        table: 'line_items',
        payload: {
          parentId: job.id,
          description: 'Labor',
          quantity: 1.5,
          unitPriceCents: 4500,
        },
      },
    ]);
  });

  test('cannot be added once the invoice is sent', async () => {
    const invoice = buildInvoice({ clientId: client.id, jobId: job.id });

    await renderWithReply({
      answer,
      jobs: [{ ...job, invoiceId: invoice.id }],
      invoices: [invoice],
    });

    expect(screen.queryByRole('button', { name: 'Review and add' })).toBeNull();
  });
});

test('an error keeps what was typed', async () => {
  await renderAssistant({
    answer: buildResponse(503, { code: 'unavailable' }),
  });

  await sendMessage('Write a thank-you');

  expect(
    await screen.findByText('Assistant unavailable, try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Write a thank-you',
  );
});

test('Retry sends the message again', async () => {
  await renderAssistant({
    answer: jest
      .fn(buildAnswer(REPLY))
      .mockReturnValueOnce(buildResponse(500, {})),
  });
  await sendMessage('Write a thank-you');

  await pressButton('Retry');

  expect(await screen.findByText(REPLY)).toBeOnTheScreen();
});

test('at the limit the error says when it resets', async () => {
  await renderAssistant({
    answer: buildResponse(429, {
      code: 'rate_limited',
      message: 'You can ask again in 20 minutes.',
    }),
  });

  await sendMessage('Hello');

  expect(
    await screen.findByText('You can ask again in 20 minutes.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Assistant unavailable, try again.'),
  ).toBeOnTheScreen();
});

test('the stored thread is readable offline', async () => {
  await renderAssistant({
    isOnline: false,
    memberValues: { assistantThread: [buildMessage(2, REPLY)] },
  });

  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

test('earlier messages are fetched on demand', async () => {
  await renderAssistant({
    getPage: ({ query }) =>
      query.cursor
        ? { items: [buildMessage(1, 'First question')], nextCursor: null }
        : { items: [buildMessage(2, REPLY)], nextCursor: '2' },
  });

  await pressButton('Show earlier messages');

  expect(await screen.findByText('First question')).toBeOnTheScreen();
});

test('a removed attachment is not sent', async () => {
  const { store } = await renderAssistant();
  await pressButton('Remove attachment');

  await pressButton("What's on today?");

  expect(getLastQuestion(store)).toEqual({ message: "What's on today?" });
});

test('the attachment is changed by search', async () => {
  await renderAssistant();
  await pressButton(/change attachment/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'dana');

  await pressButton('Dana Reyes');

  expect(screen.getByText('Client: Dana Reyes')).toBeOnTheScreen();
});

test('without a model, an owner is told how to connect one', async () => {
  await renderScreen(ROUTES.ASSISTANT, { services: { assistant: false } });

  expect(screen.getByText(/to connect a chat model/)).toBeOnTheScreen();
});

test('leaving asks before it discards a typed message', async () => {
  await renderAssistant();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Is the part in?');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
