import {
  buildClientAddress,
  buildJob,
  buildLineItem,
} from '../../test/factories';
import {
  buildDelete,
  buildInsert,
  buildListChanges,
  buildSeriesUpdate,
  buildUpdate,
} from './changes';

test('an update carries only the edited fields, with their previous values', () => {
  const job = buildJob();

  const { payload } = buildUpdate('jobs', job, { ...job, title: 'Leak' });

  expect(payload.changedFields).toEqual({ title: 'Leak' });
  expect(payload.previousValues).toEqual({ title: job.title });
});

test('the same instant in another format is not an edit', () => {
  const job = buildJob({ startAt: '2027-03-09T16:00:00Z' });

  expect(
    buildUpdate('jobs', job, { startAt: '2027-03-09T16:00:00.000Z' }),
  ).toBeNull();
});

test('an edit of one field of a group carries the whole group', () => {
  const job = buildJob();
  const endAt = '2027-03-09T18:00:00Z';

  const { payload } = buildUpdate('jobs', job, { endAt });

  expect(payload.changedFields).toEqual({ startAt: job.startAt, endAt });
});

test('a new address clears the coordinates of the old one', () => {
  const job = buildJob({ lat: 41.9, lng: -87.6 });

  const { payload } = buildUpdate('jobs', job, { address: '9 Quarry Road' });

  expect(payload.changedFields).toEqual({
    address: '9 Quarry Road',
    lat: null,
    lng: null,
  });
});

test('an insert gives an id to each embedded line', () => {
  const { payload } = buildInsert('jobs', { lineItems: [{ quantity: 1 }] });

  expect(payload.lineItems).toEqual([{ id: expect.any(String), quantity: 1 }]);
});

test('a series update names the series and targets its first edited job', () => {
  const job = buildJob({ seriesId: 'series' });

  expect(buildSeriesUpdate(job, { title: 'Leak' })).toMatchObject({
    payload: { id: 'series', fromJobId: job.id },
    target: { collection: 'jobs', id: job.id },
  });
});

test('a list edit becomes one change for each row that differs', () => {
  const [kept, edited, removed, added] = [1, 2, 3, 4].map(() =>
    buildLineItem(),
  );

  const changes = buildListChanges(
    'line_items',
    [kept, edited, removed],
    [kept, { ...edited, quantity: 2 }, added],
    { parentType: 'job', parentId: 'job' },
  );

  expect(changes.map(({ op, payload }) => [op, payload.id])).toEqual([
    ['delete', removed.id],
    ['update', edited.id],
    ['insert', added.id],
  ]);
});

test('a change to an embedded row without its parent is refused', () => {
  expect(() => buildDelete('client_addresses', buildClientAddress())).toThrow(
    'has no target record',
  );
});
