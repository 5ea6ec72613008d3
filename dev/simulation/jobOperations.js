import { buildDelete, buildInsert, buildUpdate } from '../../src/Core/changes';
import { HOUR_MS } from '../../src/Core/dates';
import { canApplyJobAction } from '../../src/Core/jobStatus';
import {
  addJobNote,
  cancelJobAndLaterJobs,
  changeJobStatus,
  createJob,
  reassignJobs,
  saveJobEdit,
} from '../../src/Redux/Jobs/jobThunks';
import { queuePhotos } from '../../src/Redux/Photos/photoThunks';
import { queueChanges } from '../../src/Redux/Queue/queueThunks';
import { PICKED_PHOTO } from './network';

const JOB_ACTIONS = ['start', 'complete', 'cancel', 'reopen'];

const queueChange = change => queueChanges([change]);

const buildTimes = ({ random }) => {
  const startTime = Date.now() + random.number.int(200) * HOUR_MS;
  return {
    startAt: new Date(startTime).toISOString(),
    endAt: new Date(startTime + HOUR_MS).toISOString(),
  };
};

export const buildJobFields = (user, clientId) => ({
  clientId,
  title: user.createText(),
  assigneeId: user.pick('members').id,
  lineItems: [user.buildLine()],
  ...buildTimes(user),
});

/** Returns the lines with one added, edited or removed. */
export const editLines = (user, lineItems) => {
  const [firstLine, ...otherLines] = lineItems;
  const addedLine = { ...user.buildLine(), sort: lineItems.length };
  return user.random.helpers.arrayElement([
    [...lineItems, addedLine],
    ...(firstLine
      ? [[{ ...firstLine, ...user.buildPrice() }, ...otherLines]]
      : []),
    ...(otherLines.length > 0 ? [otherLines] : []),
  ]);
};

// An operation is {weight, isManagerOnly?, collection?, filter?, build}. build(user, record) returns a thunk, or
// something falsy when it does not apply. The record is a recent one of `collection` that passes `filter`.

export const CLIENT_OPERATIONS = [
  {
    weight: 2,
    isManagerOnly: true,
    build: user =>
      queueChange(buildInsert('clients', { name: user.createText() })),
  },
  {
    weight: 0.2,
    isManagerOnly: true,
    build: () => queueChange(buildInsert('clients', { name: 'x'.repeat(201) })),
  },
  {
    weight: 4,
    collection: 'clients',
    build: (user, client) =>
      queueChange(
        buildUpdate('clients', client, { address: user.createText() }),
      ),
  },
  {
    weight: 2,
    isManagerOnly: true,
    collection: 'clients',
    build: (user, { id: clientId, additionalAddresses: [address] }) =>
      queueChange(
        address
          ? buildDelete('client_addresses', { ...address, clientId })
          : buildInsert('client_addresses', {
              clientId,
              address: user.createText(),
            }),
      ),
  },
  {
    weight: 0.5,
    isManagerOnly: true,
    collection: 'clients',
    build: (user, client) => queueChange(buildDelete('clients', client)),
  },
];

export const JOB_OPERATIONS = [
  {
    weight: 6,
    isManagerOnly: true,
    collection: 'clients',
    build: (user, client) => createJob(buildJobFields(user, client.id)),
  },
  {
    weight: 1,
    isManagerOnly: true,
    collection: 'clients',
    build: (user, client) =>
      createJob({
        ...buildJobFields(user, client.id),
        recurrence: { frequency: 'weekly', interval: 1, count: 3 },
      }),
  },
  {
    weight: 2,
    isManagerOnly: true,
    collection: 'jobs',
    filter: job => job.seriesId && job.status === 'scheduled',
    build: (user, job) =>
      user.random.datatype.boolean(0.2)
        ? cancelJobAndLaterJobs(job)
        : saveJobEdit(
            job,
            { title: user.createText() },
            { includesLaterJobs: true },
          ),
  },
  {
    weight: 8,
    isManagerOnly: true,
    collection: 'jobs',
    build: (user, job) => reassignJobs([job], user.pick('members').id),
  },
  {
    weight: 3,
    isManagerOnly: true,
    collection: 'jobs',
    build: (user, job) => saveJobEdit(job, buildTimes(user)),
  },
  {
    weight: 10,
    collection: 'jobs',
    build: (user, job) => saveJobEdit(job, { description: user.createText() }),
  },
  {
    weight: 10,
    collection: 'jobs',
    build: ({ random, role }, job) => {
      const action = random.helpers.arrayElement(JOB_ACTIONS);
      return (
        canApplyJobAction(job, action, role) && changeJobStatus(job, action)
      );
    },
  },
  {
    weight: 5,
    collection: 'jobs',
    filter: job => !job.invoiceId,
    build: (user, job) =>
      saveJobEdit(job, { lineItems: editLines(user, job.lineItems) }),
  },
  {
    weight: 6,
    collection: 'jobs',
    build: (user, job) => addJobNote(job.id, user.createText()),
  },
  {
    weight: 1,
    collection: 'jobs',
    build: (user, job) => queuePhotos(job.id, [PICKED_PHOTO]),
  },
];
