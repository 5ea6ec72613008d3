import { buildStepScene, openTab } from '../steps';

export default ['owner', 'technician'].map(member =>
  buildStepScene(member, { member }, openTab('More')),
);
