import { isSameValue } from '../changes';
import { EMPTY_COLLECTIONS, mapCollections } from '../collections';
import { computeEdits } from './applyChanges';

const startsWith = (items, prefix) =>
  prefix.every((item, index) => item === items[index]);

/** Updates recordMap, keeping the instance of each record, or of the whole map, that previousMap holds already. */
const updateWithReuse = (recordMap, records, removedIds, previousMap) => {
  const updatedMap = recordMap.update(
    records.map(record => {
      const previousRecord = previousMap.get(record.id);
      return isSameValue(record, previousRecord) ? previousRecord : record;
    }),
    removedIds,
  );
  return updatedMap === previousMap || updatedMap.hasSameRecords(previousMap)
    ? previousMap
    : updatedMap;
};

/**
 * Returns an applyChanges that remembers its last call. A queue that only grew is not applied again from its start,
 * which keeps a save short after a day offline, and whatever equals the last result keeps its identity.
 */
export const createOverlay = () => {
  let last = { result: EMPTY_COLLECTIONS };

  return (collections, changes, author) => {
    const isAppended =
      collections === last.collections &&
      author === last.author &&
      startsWith(changes, last.changes);
    const base = isAppended ? last.result : collections;
    const { records, removedIds } = computeEdits(
      base,
      isAppended ? changes.slice(last.changes.length) : changes,
      author,
    );
    const result = mapCollections(collection =>
      updateWithReuse(
        base[collection],
        records[collection],
        removedIds[collection],
        last.result[collection],
      ),
    );
    last = { collections, changes, author, result };
    return result;
  };
};
