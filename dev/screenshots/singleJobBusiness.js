import { buildJobTimes } from '../../src/Core/jobTimes';
import { BUSINESS_DETAILS, JOB_TEMPLATES } from '../seed/catalogue';
import { createBusiness } from '../stack/accounts';

const SHORT_TEXT = {
  businessName: 'Northside Heating',
  memberName: 'Sam Okafor',
  client: { name: 'Dana Reyes', address: '418 Juniper Lane, Springfield' },
  title: JOB_TEMPLATES.noHeat.title,
  lineItems: JOB_TEMPLATES.noHeat.lineItems,
};

export const LONG_TEXT = {
  businessName: 'Northside Heating, Cooling and Commercial Refrigeration',
  memberName: 'Maximiliana Wolfeschlegelsteinhausen',
  client: {
    name: 'Harborview Condominium Owners Association, Buildings A to F',
    phone: '+1 (217) 555-0142 ext. 4410',
    email: 'facilities.management.office@harborviewcondominiums.example',
    address: '14500 North Lakeshore Boulevard, Suite 1400, Springfield, IL',
  },
  title: 'Replace the rooftop condensers and recharge all three systems',
  lineItems: [
    {
      description:
        'Rooftop condenser, 20 ton, with curb adapter and crane lift',
      quantity: 12.25,
      unitPriceCents: 1_845_099,
    },
  ],
};

/**
 * Creates a business whose technician has one job now, with a sent invoice and a sent estimate.
 * Returns `{owner, technician, client, job, invoice, estimate}`.
 */
export const createSingleJobBusiness = async (
  { stack, seed: { timezone } },
  { businessName, memberName, title, lineItems, ...text } = SHORT_TEXT,
) => {
  const { owner, addMember } = await createBusiness(stack, {
    name: businessName,
    timezone,
  });
  const { api } = owner;
  await api.patch('/organisation', BUSINESS_DETAILS);
  const technician = await addMember({ name: memberName });
  const client = await api.post('/clients', text.client);
  const work = { clientId: client.id, lineItems };
  const job = await api.post('/jobs', {
    ...work,
    title,
    assigneeId: technician.id,
    ...buildJobTimes(Date.now()),
  });
  const sendDocument = async (path, fields) => {
    const draft = await api.post(path, { ...work, jobId: job.id, ...fields });
    return api.patch(`${path}/${draft.id}`, { status: 'sent' });
  };
  const estimate = await sendDocument('/estimates', { title });
  const invoice = await sendDocument('/invoices');
  return { owner, technician, client, job, invoice, estimate };
};

/** Returns the scene fields that sign in to a new such business as `memberKey`. */
export const signInToSingleJob = (memberKey, text) => ({
  prepare: async context => {
    const business = await createSingleJobBusiness(context, text);
    return { ...business, member: business[memberKey] };
  },
});
