import fc from 'fast-check';
import { createRecordIndex } from './recordIndex';
import { RecordMap } from './RecordMap';

const idArbitrary = fc.nat(300).map(number => `id-${number}`);
const updatesArbitrary = fc.array(
  fc.tuple(
    fc.array(fc.record({ id: idArbitrary, group: fc.nat(3) })),
    fc.array(idArbitrary),
  ),
  { size: 'medium', maxLength: 30 },
);

const sortById = records =>
  [...records].sort((a, b) => a.id.localeCompare(b.id));

test('a RecordMap and its index agree with a Map after any updates', () => {
  fc.assert(
    fc.property(updatesArbitrary, updates => {
      const findRecords = createRecordIndex(record => record.group);
      const expected = new Map();
      let recordMap = new RecordMap();
      updates.forEach(([records, removedIds]) => {
        recordMap = recordMap.update(records, removedIds);
        removedIds.forEach(id => expected.delete(id));
        records.forEach(record => expected.set(record.id, record));

        const expectedRecords = sortById(expected.values());
        expect(recordMap.size).toBe(expected.size);
        expect(sortById(recordMap.values())).toEqual(expectedRecords);
        expect(sortById(findRecords(recordMap, 0))).toEqual(
          expectedRecords.filter(record => record.group === 0),
        );
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('an update leaves the previous map unchanged', () => {
  const record = { id: 'first' };
  const recordMap = new RecordMap().update([record]);

  recordMap.update([{ id: 'second' }], ['first']);

  expect(recordMap.values()).toEqual([record]);
});

test('an index reads only the changed record, and keeps the arrays of other keys', () => {
  const records = Array.from({ length: 1000 }, (_, index) => ({
    id: `id-${index}`,
    groups: [index % 10],
  }));
  const getKeys = jest.fn(record => record.groups);
  const findRecords = createRecordIndex(getKeys);
  const recordMap = new RecordMap().update(records);
  const otherGroup = findRecords(recordMap, 5);
  getKeys.mockClear();

  const updatedMap = recordMap.update([{ id: 'id-0', groups: [1, 2] }]);

  expect(findRecords(updatedMap, 5)).toBe(otherGroup);
  expect(getKeys).toHaveBeenCalledTimes(2);
});
