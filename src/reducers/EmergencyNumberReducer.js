import { createListSlice } from './createListSlice';

export const emergencyNumberSlice = createListSlice('emergencyNumbers');

export const {
  saved: numberSaved,
  edited: numberEdited,
  removed: numberRemoved,
} = emergencyNumberSlice.actions;
