import { isCardStateCancellable } from '../../src/Core/cardRules';
import { buildResponse } from './fetch';

const ROUTE = /\/payments\/card-sessions(?:\/([^/]+)(?:\/(\w+))?)?$/;

/**
 * Returns a fetch that serves one card session. readResult is the state after
 * a read. `steps` records each request as create, ready, read, cancel or get.
 */
export const buildCardServer = ({
  session: initialSession = null,
  readResult = { state: 'approved' },
  refusalMessage: initialRefusalMessage,
} = {}) => {
  const steps = [];
  const sessionIds = new Set();
  const lostSteps = new Set();
  let session = initialSession;
  let isReachable = true;
  let refusalMessage = initialRefusalMessage;

  const updateSession = fields => {
    session = { ...session, ...fields };
  };

  const respondToStep = (step, body) => {
    if (refusalMessage) {
      return buildResponse(409, { code: 'conflict', message: refusalMessage });
    }
    if (step === 'create' && body.id !== session?.id) {
      session = { id: body.id, state: 'preparing', readerData: 'reader-token' };
    } else if (!session) {
      return buildResponse(404, { code: 'not_found', message: 'Not found.' });
    } else if (isCardStateCancellable(session.state)) {
      const fieldsByStep = {
        ready: { state: 'tap' },
        read: readResult,
        cancel: { state: 'declined', declineReason: body.reason },
      };
      updateSession(fieldsByStep[step]);
    }
    return buildResponse(200, session);
  };

  const fetch = async request => {
    const match = request.url.match(ROUTE);
    if (!match || !isReachable) {
      throw new TypeError('Network request failed');
    }
    const [, id, step = id ? 'get' : 'create'] = match;
    const body = JSON.parse((await request.text()) || '{}');
    steps.push(step);
    sessionIds.add(id ?? body.id);
    const response = respondToStep(step, body);
    if (lostSteps.delete(step)) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  return {
    fetch,
    steps,
    sessionIds,
    updateSession,
    getSession: () => session,
    loseNextResponse: step => lostSteps.add(step),
    setRefusalMessage: message => {
      refusalMessage = message;
    },
    setIsReachable: value => {
      isReachable = value;
    },
  };
};
