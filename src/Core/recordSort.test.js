import fc from 'fast-check';

import { RecordMap } from './RecordMap';
import { createRecordSorter, sortRecords } from './recordSort';

const getRank = record => record.rank;

test('records with equal keys are ordered by id', () => {
  const records = [
    { id: 'c', rank: 1 },
    { id: 'a', rank: 2 },
    { id: 'b', rank: 1 },
  ];

  const ids = sortRecords(records, getRank).map(record => record.id);

  expect(ids).toEqual(['b', 'c', 'a']);
});

test('incremental sorting equals a full sort after any edits and removals', () => {
  const id = fc.nat(12).map(number => `record-${number}`);
  const update = fc.tuple(
    fc.array(fc.record({ id, rank: fc.nat(4) })),
    fc.array(id, { maxLength: 2 }),
  );

  fc.assert(
    fc.property(fc.array(update), updates => {
      const sortRecordMap = createRecordSorter(getRank);
      let recordMap = new RecordMap();
      updates.forEach(([records, removedIds]) => {
        recordMap = recordMap.update(records, removedIds);
        expect(sortRecordMap(recordMap)).toEqual(
          sortRecords(recordMap.values(), getRank),
        );
      });
    }),
    { seed: 1 },
  );
});
