import { LONG_TEXT, signInToSingleJob } from '../singleJobBusiness';
import {
  buildStepScene,
  fillSearch,
  openFromMore,
  openTab,
  scrollToText,
} from '../steps';

const buildScene = (name, ...steps) =>
  buildStepScene(name, signInToSingleJob('owner', LONG_TEXT), ...steps);

const OPEN_JOB = /^\d+:\d\d.*Replace the rooftop/;
const OPEN_INVOICE = [openTab('Invoices'), /^Harborview.*INV/];

export default [
  buildScene('today'),
  buildScene('job', OPEN_JOB),
  buildScene('job-lines', OPEN_JOB, scrollToText('Line items')),
  buildScene('job-form', OPEN_JOB, 'Edit job'),
  buildScene('search', 'Search', fillSearch('harbor')),
  buildScene('clients', openTab('Clients')),
  buildScene('invoices', openTab('Invoices')),
  buildScene('invoice', OPEN_INVOICE),
  buildScene('payment', OPEN_INVOICE, 'Record payment'),
  buildScene('email', OPEN_INVOICE, 'More actions', 'Email to client'),
  buildScene('estimate', openFromMore('Estimates'), /^Harborview.*EST/),
  buildScene('dashboard', openFromMore('Dashboard')),
  buildStepScene(
    'settings',
    signInToSingleJob('technician', LONG_TEXT),
    openFromMore('Settings'),
  ),
];
