import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createDatabase } from './database/createDatabase';
import { openRecords } from './database/openRecords';
import { persistConfig } from './database/persistConfig';
import { storedSlices } from './reducers';
import { statusSlice, writeSettled } from './reducers/StatusReducer';
import { createSharedTurns, createTurns } from './utilities/turns';

const bySliceName = valueOf =>
  Object.fromEntries(storedSlices.map(slice => [slice.name, valueOf(slice)]));

const createStore = (reducers, services) => {
  const extraArgument = {
    ...services,
    /** For work that reads a stored value and writes it back. */
    inStorageTurn: createTurns(),
    inSyncTurn: createSharedTurns(),
  };
  return configureStore({
    reducer: { ...reducers, status: statusSlice.reducer },
    // redux-persist's actions carry functions, and Immer already freezes the state.
    middleware: getDefault =>
      getDefault({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }),
  });
};

/** Opens the records and builds the store on them. It rejects if they cannot be read. */
export const openStore = async ({ device, reopen }) => {
  const initialState = bySliceName(slice => slice.getInitialState());
  const { database, slices } = await openRecords(device.storage, initialState);
  const persisted = ({ name, reducer }) =>
    persistReducer(
      { ...persistConfig(database, name), getStoredState: async () => slices[name] },
      reducer
    );

  let persistor;
  /** Sends every changed slice out in one transaction. Resolves to whether it was stored. */
  const save = () => {
    persistor.flush();
    return database.flush();
  };

  const store = createStore(bySliceName(persisted), { device, reopen, database, save });
  database.onWrite(outcome => store.dispatch(writeSettled(outcome)));
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
};

/** For when the records cannot be opened: an empty store that saves nothing, and can restore a copy. */
export const createRescueStore = ({ device, reopen }) =>
  createStore(
    bySliceName(({ reducer }) => reducer),
    { device, reopen, database: createDatabase(device.storage), save: async () => false }
  );
