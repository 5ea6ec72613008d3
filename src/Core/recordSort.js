import { RecordMap } from './RecordMap';

const MAX_INCREMENTAL_CHANGE_COUNT = 100;

// Ties are ordered by id, so that an edit never reorders them.
const isEntryBefore = (first, second) =>
  first.key === second.key
    ? first.record.id < second.record.id
    : first.key < second.key;

/** Returns a copy of records in ascending order of getKey(record), a number or a string. */
export const sortRecords = (records, getKey) =>
  records
    .map(record => ({ record, key: getKey(record) }))
    .sort((first, second) => (isEntryBefore(first, second) ? -1 : 1))
    .map(entry => entry.record);

/** Returns the index of the first record for which isBefore is false. */
export const findBoundary = (sortedRecords, isBefore) => {
  let low = 0;
  let high = sortedRecords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sortedRecords[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/**
 * Returns sortRecordMap(recordMap), which equals sortRecords of the map's values. A few changes since its last call
 * are spliced in, so an edit sorts nothing.
 */
export const createRecordSorter = getKey => {
  let lastMap = new RecordMap();
  let sortedRecords = [];

  const buildEntry = record => ({ record, key: getKey(record) });
  const findIndex = record =>
    findBoundary(sortedRecords, otherRecord =>
      isEntryBefore(buildEntry(otherRecord), buildEntry(record)),
    );

  return recordMap => {
    const differences = [];
    recordMap.forEachDifference(lastMap, (...pair) => differences.push(pair));
    lastMap = recordMap;
    if (differences.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      sortedRecords = sortRecords(recordMap.values(), getKey);
      return sortedRecords;
    }
    sortedRecords = sortedRecords.slice();
    differences.forEach(([record, previousRecord]) => {
      if (previousRecord) {
        sortedRecords.splice(findIndex(previousRecord), 1);
      }
      if (record) {
        sortedRecords.splice(findIndex(record), 0, record);
      }
    });
    return sortedRecords;
  };
};
