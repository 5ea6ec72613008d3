import { once } from 'node:events';
import net from 'node:net';
import readline from 'node:readline';
import { startMailSink } from './mailSink';
import { renderMailPage } from './mailSinkPage';

const MESSAGE = [
  'From: Northside Heating <mail@tallyvan.test>',
  'To: dana@example.com',
  'Date: Tue, 9 Mar 2027 10:00:00 +0000',
  'Subject: Invoice <b>INV-0001</b>',
  '',
  'View it at http://localhost/documents/abc',
].join('\r\n');

const sendMessage = async ({ SMTP_HOST, SMTP_PORT }) => {
  const socket = net.connect(Number(SMTP_PORT), SMTP_HOST);
  const replies = readline.createInterface({ input: socket });
  await once(replies, 'line');
  for (const command of [
    'HELO localhost',
    'MAIL FROM:<mail@tallyvan.test>',
    'RCPT TO:<dana@example.com>',
    'DATA',
    `${MESSAGE}\r\n.`,
    'QUIT',
  ]) {
    socket.write(`${command}\r\n`);
    await once(replies, 'line');
  }
};

let sink;

beforeAll(async () => {
  sink = await startMailSink();
  await sendMessage(sink.environment);
});

afterAll(() => sink.stop());

test('a received message is listed as JSON', async () => {
  const response = await fetch(`${sink.url}/messages`);

  expect(await response.json()).toMatchObject([
    { to: 'dana@example.com', subject: 'Invoice <b>INV-0001</b>' },
  ]);
});

test('the page escapes the subject and links addresses', async () => {
  const page = await (await fetch(sink.url)).text();

  expect(page).not.toContain('<b>');
  expect(page).toContain('<a href="http://localhost/documents/abc">');
});

test('the page shows an HTML part inside a sandboxed frame', () => {
  const page = renderMailPage([{ ...sink.listMessages()[0], html: '<h1>Hi' }]);

  expect(page).toMatch(/<iframe [^>]*sandbox=[^>]*srcdoc="&#60;h1&#62;Hi/);
});
