import { signInToSingleJob } from '../singleJobBusiness';
import { buildStepScene, openFromMore, openTab, waitForText } from '../steps';

/** A technician loses a job and its documents when it is reassigned. */
const reassignJob = ({ fixture: { owner, job } }) =>
  owner.api.patch(`/jobs/${job.id}`, { assigneeId: owner.id });

const buildScene = (name, ...steps) =>
  buildStepScene(
    name,
    signInToSingleJob('technician'),
    ...steps,
    reassignJob,
    waitForText('is no longer available.'),
  );

export default [
  buildScene('job', /No heat upstairs/),
  buildScene('invoice', openTab('Invoices'), /^Dana Reyes, INV/),
  buildScene('estimate', openFromMore('Estimates'), /^Dana Reyes, EST/),
];
