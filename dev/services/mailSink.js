/** An SMTP server that delivers nothing. It shows what it received at `/`, and as JSON at `/messages`. */
import http from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_ADDRESS,
} from '../stack/network';
import { renderMailPage } from './mailSinkPage';

const describeMessage = (parsed, messageIndex) => ({
  messageId: parsed.messageId,
  date: parsed.date,
  from: parsed.from.text,
  to: parsed.to.value[0].address,
  replyTo: parsed.replyTo?.text ?? null,
  subject: parsed.subject,
  text: parsed.text,
  html: parsed.html || null,
  attachments: parsed.attachments.map((attachment, attachmentIndex) => ({
    fileName: attachment.filename,
    path: `/messages/${messageIndex}/attachments/${attachmentIndex}`,
  })),
});

/** Returns `{url, environment, listMessages, stop}`. `listMessages()` is newest first. */
export const startMailSink = async () => {
  const messages = [];
  const attachmentsByPath = new Map();
  const listMessages = () => [...messages].reverse();

  const storeMessage = parsed => {
    const message = describeMessage(parsed, messages.length);
    message.attachments.forEach(({ path }, index) =>
      attachmentsByPath.set(path, parsed.attachments[index]),
    );
    messages.push(message);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, callback) =>
      simpleParser(stream)
        .then(storeMessage)
        .then(() => callback(), callback),
  });
  // Killing the Tallyvan server resets its connections; without a listener that would end this process.
  smtpServer.on('error', error => console.warn(`mail sink: ${error.message}`));
  await listenOnLoopback(smtpServer.server);

  const pageServer = http.createServer((request, response) => {
    const respond = (status, contentType, body) =>
      response.writeHead(status, { 'Content-Type': contentType }).end(body);
    const attachment = attachmentsByPath.get(request.url);
    if (attachment) {
      respond(200, attachment.contentType, attachment.content);
    } else if (request.url === '/messages') {
      respond(200, 'application/json', JSON.stringify(listMessages()));
    } else if (request.url === '/') {
      respond(200, 'text/html; charset=utf-8', renderMailPage(listMessages()));
    } else {
      respond(404, 'text/plain', 'Not found');
    }
  });

  return {
    url: await listenOnLoopback(pageServer),
    environment: {
      SMTP_HOST: LOOPBACK_ADDRESS,
      SMTP_PORT: String(smtpServer.server.address().port),
      SMTP_TLS: 'none',
      SMTP_FROM: 'Tallyvan <mail@tallyvan.test>',
    },
    listMessages,
    stop: async () => {
      await Promise.all([
        closeHttpServer(pageServer),
        new Promise(resolve => smtpServer.close(resolve)),
      ]);
    },
  };
};
