const EMPTY_SHARD = new Map();

// The last two digits of a UUID spread the records over 256 shards.
const getShardKey = id => id.slice(-2);

/**
 * An immutable id -> record map. An update copies only the shards that it touches, and two versions are compared
 * shard by shard, so both cost little more than the number of changed records.
 */
export class RecordMap {
  constructor(shards = new Map(), size = 0) {
    this.shards = shards;
    this.size = size;
  }

  get(id) {
    return id ? this.shards.get(getShardKey(id))?.get(id) : undefined;
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  /** Returns the records in no particular order. Every call returns the same array: copy it before sorting. */
  values() {
    if (!this.recordList) {
      const recordList = [];
      this.shards.forEach(shard =>
        shard.forEach(record => recordList.push(record)),
      );
      this.recordList = recordList;
    }
    return this.recordList;
  }

  /** Returns a map with `records` stored and `removedIds` removed, or this map when that changes nothing. */
  update(records, removedIds = []) {
    const copiedShards = new Map();
    const getWritableShard = id => {
      const shardKey = getShardKey(id);
      if (!copiedShards.has(shardKey)) {
        copiedShards.set(shardKey, new Map(this.shards.get(shardKey)));
      }
      return copiedShards.get(shardKey);
    };
    removedIds
      .filter(id => this.has(id))
      .forEach(id => getWritableShard(id).delete(id));
    records.forEach(record =>
      getWritableShard(record.id).set(record.id, record),
    );
    if (copiedShards.size === 0) {
      return this;
    }

    const shards = new Map(this.shards);
    let size = this.size;
    copiedShards.forEach((shard, shardKey) => {
      size += shard.size - (shards.get(shardKey)?.size ?? 0);
      shards.set(shardKey, shard);
    });
    return new RecordMap(shards, size);
  }

  /** Returns true when both maps hold the same record instances. */
  hasSameRecords(otherMap) {
    let isSame = this.size === otherMap.size;
    if (isSame) {
      this.forEachDifference(otherMap, () => {
        isSame = false;
      });
    }
    return isSame;
  }

  /** Calls visit(record, previousRecord) for each id whose record differs. An absent record is undefined. */
  forEachDifference(previousMap, visit) {
    const shardKeys = new Set([
      ...this.shards.keys(),
      ...previousMap.shards.keys(),
    ]);
    shardKeys.forEach(shardKey => {
      const shard = this.shards.get(shardKey) ?? EMPTY_SHARD;
      const previousShard = previousMap.shards.get(shardKey) ?? EMPTY_SHARD;
      if (shard === previousShard) {
        return;
      }
      shard.forEach((record, id) => {
        if (record !== previousShard.get(id)) {
          visit(record, previousShard.get(id));
        }
      });
      previousShard.forEach((previousRecord, id) => {
        if (!shard.has(id)) {
          visit(undefined, previousRecord);
        }
      });
    });
  }
}
