const getStorageKey = key => `secureStore:${key}`;

export const secureStore = {
  getItem: async key => localStorage.getItem(getStorageKey(key)),
  setItem: async (key, value) =>
    localStorage.setItem(getStorageKey(key), value),
  removeItem: async key => localStorage.removeItem(getStorageKey(key)),
};
