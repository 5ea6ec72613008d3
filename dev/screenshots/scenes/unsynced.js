import { signInToSingleJob } from '../singleJobBusiness';
import {
  buildStepScene,
  fillText,
  goOffline,
  openFromMore,
  openTab,
  waitForText,
} from '../steps';

const buildScene = (name, memberKey, ...steps) =>
  buildStepScene(
    name,
    signInToSingleJob(memberKey),
    waitForText('jobs done'),
    goOffline,
    ...steps,
  );

const START_JOB = [/^\d+:\d\d.*No heat/, 'Start job', /^Back$/];

const rejectChanges = async ({ device, page }) => {
  const error = { code: 'conflict', message: "This job can't be started." };
  await page.route('**/changes', route => {
    const results = route
      .request()
      .postDataJSON()
      .changes.map(({ id }) => ({
        id,
        status: 'rejected',
        conflict: false,
        error,
      }));
    return route.fulfill({ json: { results } });
  });
  await device.setOffline(false);
};

export default [
  buildScene('schedule', 'technician', START_JOB, openTab('Schedule')),
  buildScene('jobs', 'owner', START_JOB, 'All jobs'),
  buildScene('settings', 'technician', START_JOB, openFromMore('Settings')),
  buildScene(
    'client',
    'owner',
    [openTab('Clients'), /^Dana Reyes/, 'Edit client'],
    [fillText('Name', 'Dana Reyes-Holt'), 'Save client'],
  ),
  buildScene(
    'invoices',
    'technician',
    [openTab('Invoices'), /^Dana Reyes, INV/],
    ['Record payment', 'Save payment', /^Back$/],
  ),
  buildScene(
    'price-book',
    'owner',
    [...openFromMore('Price book'), 'Add an item'],
    [fillText('Description', 'Labor'), fillText('Unit price', '95')],
    'Save item',
  ),
  buildScene(
    'needs-review',
    'technician',
    START_JOB,
    rejectChanges,
    waitForText('1 change needs review'),
  ),
];
