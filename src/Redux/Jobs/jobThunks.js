import { postJobRecurrence } from '../../API/jobs';
import {
  buildInsert,
  buildListChanges,
  buildSeriesUpdate,
  buildUpdate,
} from '../../Core/changes';
import { hasCoordinates } from '../../Core/distance';
import { buildStatusFields } from '../../Core/jobStatus';
import { copyLineItems } from '../../Core/lineItemRules';
import { queueChanges } from '../Queue/queueThunks';
import { selectClientById, selectJobById } from '../Records/recordSelectors';
import { editOnServer } from '../Sync/syncThunks';

const buildLineItemChanges = (job, lineItems) =>
  buildListChanges('line_items', job.lineItems, lineItems, {
    parentType: 'job',
    parentId: job.id,
  });

/** Resolves with the new job's id. */
export const createJob = fields => async dispatch => {
  const insert = buildInsert('jobs', fields);
  await dispatch(queueChanges([insert]));
  return insert.payload.id;
};

export const updateJob = (jobId, fields) => (dispatch, getState) =>
  dispatch(
    queueChanges([
      buildUpdate('jobs', selectJobById(getState(), jobId), fields),
    ]),
  );

/** Queues the difference from job, which is the record as the editor saw it. */
export const saveJobEdit = (
  job,
  { lineItems = job.lineItems, ...fields },
  { includesLaterJobs = false } = {},
) => {
  const lineChanges = buildLineItemChanges(job, lineItems);
  // A series change replaces the lines of the later visits only.
  const laterLines =
    lineChanges.length > 0 ? copyLineItems(lineItems) : undefined;
  return queueChanges([
    includesLaterJobs
      ? buildSeriesUpdate(job, { ...fields, lineItems: laterLines })
      : buildUpdate('jobs', job, fields),
    ...lineChanges,
  ]);
};

/** @param {'start'|'complete'|'cancel'|'reopen'} action */
export const changeJobStatus = (job, action) =>
  saveJobEdit(job, buildStatusFields(job, action, Date.now()));

export const cancelJobAndLaterJobs = job =>
  saveJobEdit(job, { status: 'cancelled' }, { includesLaterJobs: true });

/** Sets how job and the visits after it repeat; null stops them. Needs a connection. */
export const changeJobRecurrence = (job, recurrence) =>
  editOnServer(api => postJobRecurrence(api, job.id, recurrence));

export const reassignJobs = (jobs, assigneeId) =>
  queueChanges(jobs.map(job => buildUpdate('jobs', job, { assigneeId })));

export const addJobNote = (jobId, body) =>
  queueChanges([
    buildInsert('notes', { jobId, body, createdAt: new Date().toISOString() }),
  ]);

const buildClientLocationChange = (client, address, position) => {
  const needsLocation = record =>
    record.address === address && !hasCoordinates(record);
  if (needsLocation(client)) {
    return buildUpdate('clients', client, position);
  }
  const clientAddress = client.additionalAddresses.find(needsLocation);
  return (
    clientAddress &&
    buildUpdate(
      'client_addresses',
      { ...clientAddress, clientId: client.id },
      position,
    )
  );
};

/** Sets the coordinates of the job, and of the client's matching address when that has none. */
export const saveJobLocation = (job, position) => (dispatch, getState) => {
  const client = selectClientById(getState(), job.clientId);
  return dispatch(
    queueChanges([
      buildUpdate('jobs', job, position),
      client && buildClientLocationChange(client, job.address, position),
    ]),
  );
};
