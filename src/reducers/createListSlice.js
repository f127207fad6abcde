import { createEntityAdapter, createSlice, original } from '@reduxjs/toolkit';

const adapter = createEntityAdapter();

/** A slice of records by id. `saved` takes a whole record. `edited` does nothing to a deleted one. */
export const createListSlice = (name, extraReducers) =>
  createSlice({
    name,
    initialState: adapter.getInitialState(),
    reducers: { saved: adapter.upsertOne, edited: adapter.updateOne, removed: adapter.removeOne },
    extraReducers,
  });

export const listSelectors = name => adapter.getSelectors(state => state[name]);

/** For reducers: applies the same changes to every record that passes the test. */
export const updateWhere = (state, test, changes) =>
  Object.values(original(state).entities)
    .filter(test)
    .forEach(({ id }) => adapter.updateOne(state, { id, changes }));
