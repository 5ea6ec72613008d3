import { buildStepScene, fillSearch } from '../steps';

const buildScene = (name, member, ...steps) =>
  buildStepScene(name, { member }, 'Search', ...steps);

export default [
  buildScene('empty', 'owner'),
  buildScene('results', 'owner', fillSearch('dana')),
  buildScene('technician', 'technician', fillSearch('dana')),
  buildScene('no-results', 'owner', fillSearch('zebra')),
];
