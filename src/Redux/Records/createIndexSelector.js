import { createRecordIndex } from '../../Core/recordIndex';

/**
 * Returns selector(state, key), which lists in no order the records for which getKeys(record) is or includes key.
 * The array keeps its identity until one of those records changes. Create the selector once, at module level.
 */
export const createIndexSelector = (selectRecordMap, getKeys) => {
  const findRecords = createRecordIndex(getKeys);
  return (state, key) => findRecords(selectRecordMap(state), key);
};
