/** redux-persist's settings for one slice. The database does the JSON, so it is encoded once. */
export const persistConfig = (database, name) => ({
  key: name,
  storage: {
    getItem: database.read,
    setItem: async (key, value) => database.write(key, value),
  },
  serialize: false,
  deserialize: false,
  timeout: 0,
});
