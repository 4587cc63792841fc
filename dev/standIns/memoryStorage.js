/** Returns an in-memory `storage` service with the AsyncStorage methods that the app calls. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  return {
    getAllKeys: async () => [...valuesByKey.keys()],
    getItem: async (key) => valuesByKey.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async multiSet(entries) {
      entries.forEach(([key, value]) => valuesByKey.set(key, value));
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
    async multiRemove(keys) {
      keys.forEach((key) => valuesByKey.delete(key));
    },
  };
}
