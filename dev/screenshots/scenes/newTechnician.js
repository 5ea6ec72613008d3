import { createBusiness } from '../../stack/accounts';
import { buildStepScene, openFromMore, openTab } from '../steps';

const prepare = async ({ stack }) => {
  const { addMember } = await createBusiness(stack);
  return { member: await addMember({ name: 'Sam Okafor' }) };
};

const buildScene = (name, ...steps) =>
  buildStepScene(name, { prepare }, ...steps);

export default [
  buildScene('today'),
  buildScene('schedule', openTab('Schedule')),
  buildScene('clients', openTab('Clients')),
  buildScene('invoices', openTab('Invoices')),
  buildScene('estimates', openFromMore('Estimates')),
];
