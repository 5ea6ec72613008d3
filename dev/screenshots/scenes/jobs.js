import {
  chooseDateOrTime,
  chooseOption,
  takePhoto,
} from '../../browser/jobActions';

const IN_PROGRESS_JOB = 'No heat upstairs, Dana Reyes';
const SCHEDULED_JOB = 'Install smart thermostat, Marcus';

const buildScene = (name, member, arrange) => ({
  name,
  member,
  arrange: ({ device }) => arrange(device),
});

/** Scrolls Today until the card is rendered, because the list is virtualised. */
const openJob = async ({ page }, name) => {
  const card = page.getByRole('button', { name });
  await page
    .getByRole('button', { name: /^\d+:\d\d/ })
    .first()
    .hover();
  for (let step = 0; step < 50 && (await card.count()) === 0; step += 1) {
    await page.mouse.wheel(0, 300);
  }
  await card.click();
};

const scrollTo = (locator, block = 'start') =>
  locator.evaluate((element, options) => element.scrollIntoView(options), {
    block,
  });

const openFilledForm = async device => {
  await device.tap('New job');
  await device.tap(/^Client, /);
  await device.page
    .getByRole('dialog')
    .getByRole('searchbox')
    .fill('Harbor Apartments');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Harbor Apartments/ })
    .click();
};

const addOfflinePhotos = async device => {
  await openJob(device, IN_PROGRESS_JOB);
  await device.setOffline(true);
  await takePhoto(device);
  await device.page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await takePhoto(device);
  await scrollTo(device.page.getByRole('button', { name: 'Photo 2 of 2' }));
};

/** Runs in the page. Makes the photo picker's stand-in fail as a refused camera does. */
const refuseFileChooser = () => {
  HTMLInputElement.prototype.click = () => {
    throw Object.assign(new Error('refused'), { code: 'permission' });
  };
};

export default [
  buildScene('list', 'owner', device => device.tap('All jobs')),
  buildScene('list-empty', 'emptyOwner', device => device.tap('All jobs')),
  buildScene('list-no-results', 'owner', async device => {
    await device.tap('All jobs');
    await device.page.getByLabel('Search jobs').fill('zebra');
  }),
  buildScene('detail', 'technician', device =>
    openJob(device, IN_PROGRESS_JOB),
  ),
  buildScene('detail-owner', 'owner', device => openJob(device, SCHEDULED_JOB)),
  buildScene('detail-completed', 'owner', device =>
    openJob(device, 'Furnace tune-up, Priya'),
  ),
  buildScene('detail-menu', 'owner', async device => {
    await openJob(device, SCHEDULED_JOB);
    await device.tap('More actions');
  }),
  buildScene('detail-assignee', 'owner', async device => {
    await openJob(device, SCHEDULED_JOB);
    await device.tap('change assignee');
  }),
  buildScene('detail-note', 'technician', async device => {
    await openJob(device, IN_PROGRESS_JOB);
    await device.tap('Add note');
  }),
  buildScene('detail-add-photo', 'technician', async device => {
    await openJob(device, IN_PROGRESS_JOB);
    await device.tap('Add photo');
  }),
  buildScene('detail-camera-refused', 'technician', async device => {
    await openJob(device, IN_PROGRESS_JOB);
    await device.page.evaluate(refuseFileChooser);
    await device.tap('Add photo');
    await device.tap('Take photo');
    await scrollTo(device.page.getByRole('alert'), 'center');
  }),
  buildScene('detail-photos', 'technician', addOfflinePhotos),
  buildScene('photo-viewer', 'technician', async device => {
    await addOfflinePhotos(device);
    await device.tap('Photo 1 of 2');
  }),
  buildScene('photo-viewer-failed', 'technician', async device => {
    await addOfflinePhotos(device);
    await device.page.evaluate(() => caches.delete('fileStore'));
    await device.tap('Photo 1 of 2');
    await device.page.getByText("This photo isn't on this phone").waitFor();
  }),
  buildScene('detail-cancel', 'technician', async device => {
    await openJob(device, IN_PROGRESS_JOB);
    await device.tap('More actions');
    await device.tap('Cancel job');
  }),
  buildScene('form-series-scope', 'owner', async device => {
    await openFilledForm(device);
    await device.setOffline(true);
    await device.tap(/^Repeat, /);
    await device.tap('Set repeat');
    await device.tap('Save job');
    await device.tap('Edit job');
    await chooseDateOrTime(device, 'Start time', '16:00');
    await device.tap('Save job');
  }),
  buildScene('form-restored', 'owner', async device => {
    await openFilledForm(device);
    await chooseDateOrTime(device, 'Start time', '16:00');
    await device.restart();
    await device.tap('New job');
  }),
  buildScene('form', 'owner', device => device.tap('New job')),
  buildScene('form-client', 'owner', openFilledForm),
  buildScene('form-overlap', 'owner', async device => {
    await device.tap('New job');
    await chooseOption(device, 'Assignee', 'Sam Okafor');
    await scrollTo(
      device.page.getByRole('button', { name: /^Repeat, / }),
      'center',
    );
  }),
  buildScene('form-refused', 'owner', async device => {
    await openFilledForm(device);
    await chooseDateOrTime(device, 'End time', '09:00');
    await device.tap('Save job');
  }),
  buildScene('form-repeat', 'owner', async device => {
    await device.tap('New job');
    await device.tap(/^Repeat, /);
    await device.tap('After visits', 'radio');
  }),
];
