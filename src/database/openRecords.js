import { getStoredState } from 'redux-persist';

import { Refusal } from '../utilities/Refusal';
import { createDatabase } from './createDatabase';
import { FORMAT_KEY, sliceKey } from './keys';
import { MIGRATIONS, migrate, versionAfter } from './migrations';
import { persistConfig } from './persistConfig';

const typeOf = value => (Array.isArray(value) ? 'array' : typeof value);

/** A light check, cheap enough for every launch. A field that starts as null may hold anything. */
const hasShapeOf = (initial, stored) =>
  Object.entries(initial).every(([field, value]) =>
    value === null
      ? stored?.[field] !== undefined
      : stored?.[field] !== null && typeOf(stored?.[field]) === typeOf(value)
  );

const readAll = async (keys, read) =>
  Object.fromEntries(await Promise.all(keys.map(async key => [key, await read(key)])));

const readSlices = (database, initialState) =>
  readAll(Object.keys(initialState), async name => {
    const slice = await getStoredState(persistConfig(database, name));
    if (slice !== undefined && !hasShapeOf(initialState[name], slice)) {
      throw new Error(`${sliceKey(name)} is damaged`);
    }
    return slice;
  });

/** The result is checked before it replaces the old values, in one transaction. */
const upgrade = async (database, { from, initialState, migrations }) => {
  const older = await readAll(await database.keys(), database.read);
  const values = migrate(older, { kind: 'stored', from, migrations });
  await readSlices({ read: async key => values[key] }, initialState);
  await database.replaceAll({ ...values, [FORMAT_KEY]: versionAfter(migrations) });
};

/**
 * Reads, checks and migrates the records before any store exists. Left to itself, redux-persist
 * would answer a failed read by saving empty state over them. If this throws, nothing was written.
 */
export const openRecords = async (storage, initialState, migrations = MIGRATIONS) => {
  const database = createDatabase(storage);
  const current = versionAfter(migrations);
  const stored = await database.read(FORMAT_KEY);
  const version = stored ?? current;
  if (!Number.isInteger(version)) throw new Error(`${FORMAT_KEY} is damaged`);
  if (version > current) throw new Refusal('newer_records');
  if (version < current) {
    await upgrade(database, { from: version, initialState, migrations });
    return openRecords(storage, initialState, migrations);
  }

  const slices = await readSlices(database, initialState);
  if (stored === null) database.write(FORMAT_KEY, current);
  return { database, slices };
};
