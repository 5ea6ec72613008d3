/** The Go server and the in-memory API pass the same tests, so the stand-in cannot drift. */
import { startMemoryApi } from '../../../dev/memoryApi/startMemoryApi';
import { createBusiness } from '../../../dev/stack/accounts';
import { startStack } from '../../../dev/stack/startStack';

/** The rows of describe.each: [name, startApi]. */
export const API_IMPLEMENTATIONS = [
  ['Go server', startStack],
  ['in-memory API', startMemoryApi],
];

export const LINE_ITEMS = [
  { description: 'Labor', quantity: 2, unitPriceCents: 4500 },
  { description: 'Flame sensor', quantity: 1, unitPriceCents: 1000 },
];

/**
 * Registers the hooks that run the API for the enclosing describe block. The result has `stack`, `owner` and
 * `technician` once they have run, and a new `client` for each test.
 */
export const registerContractFixture = startApi => {
  const fixture = {
    createJob: fields =>
      fixture.owner.api.post('/jobs', {
        clientId: fixture.client.id,
        title: 'No heat',
        startAt: '2040-03-09T15:00:00.000Z',
        endAt: '2040-03-09T16:00:00.000Z',
        ...fields,
      }),
    createInvoice: () =>
      fixture.owner.api.post('/invoices', {
        clientId: fixture.client.id,
        taxRate: 10,
        lineItems: LINE_ITEMS,
      }),
  };

  beforeAll(async () => {
    fixture.stack = await startApi();
    const business = await createBusiness(fixture.stack);
    fixture.owner = business.owner;
    fixture.technician = await business.addMember({ name: 'Sam Okafor' });
  });

  beforeEach(async () => {
    fixture.client = await fixture.owner.api.post('/clients', {
      name: 'Dana Reyes',
    });
  });

  afterAll(() => fixture.stack.stop());

  return fixture;
};

export const expectRefusal = (response, status, body) =>
  expect(response).toMatchObject({ status, body });
