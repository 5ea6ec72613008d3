/** Records, outside the app, every change that a user saw saved and every answer that the server gave to it. */
export const createLedger = () => {
  const entries = new Map();
  const getEntry = id => {
    if (!entries.has(id)) {
      entries.set(id, { id, results: [] });
    }
    return entries.get(id);
  };

  return {
    /** Returns {id, change, results, deviceName?, isWithdrawn?} for each change. */
    listEntries: () => [...entries.values()],

    recordSaved: (change, deviceName) => {
      const entry = getEntry(change.id);
      entry.change ??= change;
      entry.deviceName = deviceName;
    },

    /** Marks a change that its user discarded or replaced. */
    recordWithdrawn: change => {
      getEntry(change.id).isWithdrawn = true;
    },

    recordResult: (change, result) => {
      const entry = getEntry(change.id);
      entry.change ??= change;
      entry.results.push(result);
    },
  };
};

export const getAppliedResult = entry =>
  entry.results.find(result => result.status === 'applied');
