import { RecordMap } from './RecordMap';

const NO_RECORDS = Object.freeze([]);

/**
 * Returns findRecords(recordMap, key), which lists the records for which getKeys(record) is or includes key. The
 * index is updated from the difference to the last recordMap, and a key's array keeps its identity until one of its
 * records changes.
 */
export const createRecordIndex = getKeys => {
  const groups = new Map();
  let indexedMap = new RecordMap();

  const forEachGroup = (record, visit) => {
    const keys = record ? (getKeys(record) ?? NO_RECORDS) : NO_RECORDS;
    (Array.isArray(keys) ? keys : [keys]).forEach(key => {
      if (!groups.has(key)) {
        groups.set(key, { records: new Map() });
      }
      const group = groups.get(key);
      group.recordList = null;
      visit(group.records);
    });
  };

  return (recordMap, key) => {
    if (recordMap !== indexedMap) {
      recordMap.forEachDifference(indexedMap, (record, previousRecord) => {
        forEachGroup(previousRecord, group => group.delete(previousRecord.id));
        forEachGroup(record, group => group.set(record.id, record));
      });
      indexedMap = recordMap;
    }
    const group = groups.get(key);
    if (!group?.records.size) {
      return NO_RECORDS;
    }
    group.recordList ??= [...group.records.values()];
    return group.recordList;
  };
};
