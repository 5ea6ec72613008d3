/** A chat completions server that fills canned text from the records in the prompt. It runs no model. */
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { closeHttpServer, listenOnLoopback, sendJson } from '../stack/network';
import { buildCannedReply } from './assistantReplies';

// A message that contains this text gets a server error, to try the app's error state.
export const FAILURE_TRIGGER = 'simulate a failure';

const answerCompletion = async request => {
  if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
    return [404, { error: { message: 'Not found' } }];
  }
  const { model, messages } = await json(request);
  const question = messages.at(-1).content;
  if (question.toLowerCase().includes(FAILURE_TRIGGER)) {
    return [500, { error: { message: 'Simulated failure' } }];
  }
  const message = {
    role: 'assistant',
    content: buildCannedReply(messages[0].content, question),
  };
  return [
    200,
    {
      object: 'chat.completion',
      model,
      choices: [{ index: 0, message, finish_reason: 'stop' }],
    },
  ];
};

/** Returns `{url, environment, stop}`. */
export const startAssistantModel = async () => {
  const server = http.createServer(async (request, response) => {
    const [status, body] = await answerCompletion(request).catch(
      ({ message }) => [400, { error: { message } }],
    );
    sendJson(response, status, body);
  });
  const url = await listenOnLoopback(server);

  return {
    url,
    environment: {
      ASSISTANT_BASE_URL: `${url}/v1`,
      ASSISTANT_MODEL: 'canned-text',
    },
    stop: () => closeHttpServer(server),
  };
};
