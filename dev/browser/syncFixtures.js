import { createBusiness } from '../stack/accounts';
import { createCurrentJob } from '../stack/currentJob';

/** Creates a business whose technician, `member`, has one job now. updateJob(fields) edits it as the owner. */
export const createAssignedJob = async stack => {
  const { owner, addMember } = await createBusiness(stack);
  const member = await addMember({ name: 'Sam Okafor' });
  const client = await owner.api.post('/clients', {
    name: 'Dana Reyes',
    address: '418 Juniper Lane',
  });
  const job = await createCurrentJob(owner.api, client, member);
  return {
    owner,
    member,
    getJob: () => owner.api.get(`/jobs/${job.id}`),
    updateJob: fields => owner.api.patch(`/jobs/${job.id}`, fields),
  };
};

export const openAssignedJob = device => device.tap(/No heat upstairs/);

/** Saves `text` through one of Job Detail's sheets: fieldLabel is 'Description' or 'Note'. */
export const saveJobText = async ({ page, tap }, fieldLabel, text) => {
  await page
    .getByRole('button', { name: `Add ${fieldLabel.toLowerCase()}` })
    .first()
    .click();
  await page.getByRole('textbox', { name: fieldLabel }).fill(text);
  await tap(/^Save/);
  await page.getByRole('dialog').first().waitFor({ state: 'hidden' });
};
