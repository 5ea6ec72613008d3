/** A card gateway on loopback that implements the contract in docs/card-payments.md. */
import { randomBytes } from 'node:crypto';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { closeHttpServer, listenOnLoopback, sendJson } from '../stack/network';
import { createCardProcessor, NO_RESPONSE } from './cardProcessor';

const ROUTE = /^\/payments\/([\w-]+)(?:\/(prepare|authorise|reverse|refund))?$/;

const STATUS_CODES_BY_FAULT = { refused: 422, unavailable: 503 };

/**
 * GET /ledger lists every movement of money. For tests, `setFault(operation, fault)`
 * makes an operation 'refused', 'unavailable', 'lost' (performed, then the
 * connection drops) or 'delayed' (performed, never answered) until it is set to null.
 */
export const startCardGateway = async () => {
  const apiKey = randomBytes(16).toString('hex');
  const processor = createCardProcessor();
  const faults = new Map();

  const handleOperation = async (request, response, id, operation) => {
    const body = request.method === 'POST' ? await json(request) : null;
    const fault = faults.get(operation);
    if (fault in STATUS_CODES_BY_FAULT) {
      sendJson(response, STATUS_CODES_BY_FAULT[fault], { error: fault });
      return;
    }
    const result = processor[operation](id, body);
    if (fault === 'lost') {
      response.destroy();
    } else if (result !== NO_RESPONSE && fault !== 'delayed') {
      sendJson(response, result.error ? 422 : 200, result);
    }
  };

  const server = http.createServer((request, response) => {
    const [, id, operation = 'getStatus'] = request.url.match(ROUTE) ?? [];
    if (request.url === '/ledger') {
      sendJson(response, 200, processor.ledger);
    } else if (!id) {
      sendJson(response, 404, { error: 'unknown route' });
    } else if (request.headers.authorization !== `Bearer ${apiKey}`) {
      sendJson(response, 401, { error: 'invalid API key' });
    } else {
      handleOperation(request, response, id, operation).catch(error =>
        sendJson(response, 400, { error: error.message }),
      );
    }
  });
  const url = await listenOnLoopback(server);

  return {
    url,
    environment: {
      CARD_GATEWAY_URL: url,
      CARD_GATEWAY_API_KEY: apiKey,
      CARD_GATEWAY_TIMEOUT: '10s',
    },
    processor,
    setFault: (operation, fault) => faults.set(operation, fault),
    clearFaults: () => faults.clear(),
    stop: () => closeHttpServer(server),
  };
};
