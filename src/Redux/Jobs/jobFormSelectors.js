import { buildEditValues, buildNewValues } from '../../Core/jobForm';
import { selectMemberValue } from '../MemberValues/memberValues';
import {
  selectClientById,
  selectJobById,
  selectOrganisation,
} from '../Records/recordSelectors';
import { selectSortedMembers, selectTimeZone } from './jobSelectors';

const selectNewValues = (state, params) =>
  buildNewValues({
    organisation: selectOrganisation(state),
    members: selectSortedMembers(state),
    now: Date.now(),
    client: selectClientById(state, params.clientId),
    sourceJob: selectJobById(state, params.copyFromJobId),
    startAt: params.startAt,
    assigneeId: params.assigneeId,
  });

/**
 * What the job form starts from, for its route params. Read it once: `job` is
 * the record as the editor saw it. A draft is restored unless params ask for
 * another job, in which case it is only offered.
 */
export const selectJobFormStart = (state, { jobId, ...prefill }) => {
  const draftKey = `jobDraft:${jobId ?? 'new'}`;
  const draft = selectMemberValue(state, draftKey);
  const job = jobId && (draft?.record ?? selectJobById(state, jobId));
  return {
    job,
    draftKey,
    draftValues: draft?.values,
    restoresDraft: Boolean(draft) && !Object.values(prefill).some(Boolean),
    defaultValues: job
      ? buildEditValues(job, selectTimeZone(state))
      : selectNewValues(state, prefill),
  };
};
