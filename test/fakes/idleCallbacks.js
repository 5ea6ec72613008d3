const callbacks = new Map();
let lastId = 0;

/** React Native's idle callback functions. The thread is idle only when a test calls runIdleCallbacks. */
export const idleCallbackGlobals = {
  requestIdleCallback: callback => {
    callbacks.set(++lastId, callback);
    return lastId;
  },
  cancelIdleCallback: id => callbacks.delete(id),
};

export const runIdleCallbacks = () => {
  const dueCallbacks = [...callbacks.values()];
  callbacks.clear();
  dueCallbacks.forEach(callback => callback());
};
