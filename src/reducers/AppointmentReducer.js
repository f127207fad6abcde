import { createListSlice } from './createListSlice';

/** Each appointment lists its `files`, so that unused ones are found without reading its details. */
export const appointmentSlice = createListSlice('appointments');

export const {
  saved: appointmentSaved,
  edited: appointmentEdited,
  removed: appointmentRemoved,
} = appointmentSlice.actions;
