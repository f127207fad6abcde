export const unique = items => [...new Set(items)];

/** A sorted copy, by a number or by text that sorts as written, such as a date. */
export const sortBy = (items, keyOf) =>
  items
    .map(item => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ item }) => item);

/** Lists of the items that share a key, in the order in which each key first appears. */
export const groupsOf = (items, keyOf) => {
  const groups = new Map();
  items.forEach(item => {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  });
  return [...groups.values()];
};

export const objectFrom = (keys, valueOf) =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)]));

export const mapValues = (object, change) =>
  objectFrom(Object.keys(object), key => change(object[key], key));

/** The same groups as `groupsOf`, in an object by their key. */
export const groupedBy = (items, keyOf) =>
  Object.fromEntries(groupsOf(items, keyOf).map(group => [keyOf(group[0]), group]));

export const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

export const idsOf = records => records.map(({ id }) => id);

export const withChanges = (records, id, changes) =>
  records.map(record => (record.id === id ? { ...record, ...changes } : record));

export const swapped = (items, first, second) =>
  Object.assign([...items], { [first]: items[second], [second]: items[first] });
