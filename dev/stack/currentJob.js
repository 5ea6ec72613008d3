import { HOUR_MS } from '../../src/Core/dates';

/** Books "No heat upstairs" for the next hour, through a manager's `api`. */
export const createCurrentJob = (api, client, assignee) =>
  api.post('/jobs', {
    clientId: client.id,
    assigneeId: assignee.id,
    title: 'No heat upstairs',
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
