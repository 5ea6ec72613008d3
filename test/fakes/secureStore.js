export const buildSecureStore = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
};
