import { buildListChanges, buildUpdate } from '../../Core/changes';
import { getToday } from '../../Core/dates';
import { buildEstimateIssueFields } from '../../Core/estimateRules';
import { copyLineItems } from '../../Core/lineItemRules';
import { queueChanges } from '../Queue/queueThunks';
import { selectOrganisation } from '../Records/recordSelectors';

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

/** Replaces the job's lines with the estimate's. */
export const copyEstimateLinesToJob = (estimate, job) =>
  queueChanges(
    buildListChanges(
      'line_items',
      job.lineItems,
      copyLineItems(estimate.lineItems),
      { parentType: 'job', parentId: job.id },
    ),
  );
