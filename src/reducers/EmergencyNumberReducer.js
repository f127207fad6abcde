import { createListSlice } from './createListSlice';

export const emergencyNumberSlice = createListSlice('emergencyNumbers');

export const { saved: numberSaved, removed: numberRemoved } = emergencyNumberSlice.actions;
