import { submitSignIn } from '../../browser/device';
import { createSingleJobBusiness } from '../singleJobBusiness';
import {
  buildStepScene,
  fillSearch,
  openFromMore,
  openTab,
  waitForText,
} from '../steps';

const COLLECTIONS = ['clients', 'jobs', 'invoices', 'estimates'];

/** Signs in with a first sync page that has only `loadedCollections`. The next page's request waits in fixture.heldRoute. */
const signInWith =
  (...loadedCollections) =>
  async ({ page, fixture }) => {
    await page.route(/\/sync(\?|$)/, async route => {
      if (!route.request().url().includes('since=')) {
        const json = await (await route.fetch()).json();
        COLLECTIONS.filter(name => !loadedCollections.includes(name)).forEach(
          name => (json[name] = []),
        );
        await route.fulfill({ json: { ...json, hasMore: true } });
      } else {
        fixture.heldRoute = route;
      }
    });
    await submitSignIn(page, fixture.owner);
  };

const sendJobTombstone = async ({ fixture: { heldRoute, job } }) => {
  const json = await (await heldRoute.fetch()).json();
  const tombstones = [{ table: 'jobs', id: job.id }];
  await heldRoute.fulfill({ json: { ...json, tombstones, hasMore: true } });
};

const holdRequests =
  pattern =>
  ({ page }) =>
    page.route(pattern, () => {});

const waitForSkeleton = ({ page }) =>
  page.getByRole('progressbar', { name: 'Loading', exact: true }).waitFor();

const prepare = createSingleJobBusiness;
const buildScene = (name, ...steps) =>
  buildStepScene(name, { prepare }, ...steps, waitForSkeleton);

const OPEN_JOB = [signInWith('jobs'), /No heat upstairs/];
const OPEN_INVOICE = [...OPEN_JOB, 'Start job', 'Complete job', 'View invoice'];

export default [
  buildScene('today', signInWith()),
  buildScene('schedule', signInWith(), openTab('Schedule')),
  buildScene('clients', signInWith(), openTab('Clients')),
  buildScene('invoices', signInWith(), openTab('Invoices')),
  buildScene('jobs', signInWith(), openFromMore('Jobs')),
  buildScene('estimates', signInWith(), openFromMore('Estimates')),
  buildScene('price-book', signInWith(), openFromMore('Price book')),
  buildScene('search', signInWith(), 'Search', fillSearch('dana')),
  buildScene(
    'dashboard',
    signInWith(),
    holdRequests(/\/dashboard\?/),
    openFromMore('Dashboard'),
  ),
  buildScene('job', OPEN_JOB, sendJobTombstone),
  buildScene('client', OPEN_JOB, /^Client, /),
  buildScene('invoice', holdRequests('**/invoices/*'), OPEN_INVOICE),
  buildStepScene(
    'invoice-failed',
    { prepare },
    ({ page }) => page.route('**/invoices/*', route => route.abort()),
    OPEN_INVOICE,
    waitForText("This invoice isn't on your phone"),
  ),
];
