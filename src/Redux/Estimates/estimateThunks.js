import { buildListChanges, buildUpdate } from '../../Core/changes';
import { getToday } from '../../Core/dates';
import { buildEstimateIssueFields } from '../../Core/estimateRules';
import {
  buildAddressValues,
  buildNewJobFields,
  buildNewValues,
} from '../../Core/jobForm';
import { copyLineItems } from '../../Core/lineItemRules';
import { selectSortedMembers } from '../Jobs/jobSelectors';
import { createJob } from '../Jobs/jobThunks';
import { queueChanges } from '../Queue/queueThunks';
import {
  selectClientById,
  selectJobById,
  selectOrganisation,
} from '../Records/recordSelectors';

const queueUpdate = (estimate, fields) =>
  queueChanges([buildUpdate('estimates', estimate, fields)]);

export const sendEstimate = estimate => (dispatch, getState) => {
  const today = getToday(selectOrganisation(getState()).timezone);
  return dispatch(
    queueUpdate(estimate, buildEstimateIssueFields(estimate, today)),
  );
};

/** signaturePath is null when the client typed their name in place of signing. */
export const approveEstimate = (estimate, { signerName, signaturePath }) =>
  queueUpdate(estimate, {
    status: 'approved',
    signerName,
    signaturePath,
    signedTotalCents: estimate.totalCents,
    decidedAt: new Date().toISOString(),
  });

export const declineEstimate = estimate =>
  queueUpdate(estimate, {
    status: 'declined',
    decidedAt: new Date().toISOString(),
  });

/** Replaces the job's lines with the estimate's, and records that the job's invoice takes its terms. */
export const addEstimateToJob = (estimate, job) =>
  queueChanges([
    ...buildListChanges(
      'line_items',
      job.lineItems,
      copyLineItems(estimate.lineItems),
      { parentType: 'job', parentId: job.id },
    ),
    buildUpdate('estimates', estimate, {
      addedToJobAt: new Date().toISOString(),
    }),
  ]);

/** Queues a job with the estimate's title and lines and the defaults of New Job. Resolves with its id. */
export const createJobFromEstimate = estimate => (dispatch, getState) => {
  const state = getState();
  const organisation = selectOrganisation(state);
  const sourceJob = selectJobById(state, estimate.jobId);
  const values = {
    ...buildNewValues({
      organisation,
      members: selectSortedMembers(state),
      now: Date.now(),
      client: selectClientById(state, estimate.clientId),
    }),
    // The work is at the address where it was priced, which may not be the client's primary one.
    ...(sourceJob && buildAddressValues(sourceJob)),
    clientId: estimate.clientId,
    title: estimate.title,
    lineItems: copyLineItems(estimate.lineItems),
  };
  const fields = buildNewJobFields(values, organisation.timezone);
  return dispatch(createJob({ ...fields, estimateId: estimate.id }));
};
