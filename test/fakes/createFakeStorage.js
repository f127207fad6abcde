/** AsyncStorage in memory. `values` holds what is stored, as text by key. */
export const createFakeStorage = (initial = {}) => {
  const values = new Map(Object.entries(initial));

  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setMany: async entries => Object.entries(entries).forEach(entry => values.set(...entry)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
};
