/** Returns runExclusively(task), which starts each task after the previous one has settled. */
export const createMutex = () => {
  let lastSettlement = Promise.resolve();
  return task => {
    const result = lastSettlement.then(task);
    lastSettlement = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
};
