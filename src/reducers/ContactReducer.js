import { createListSlice } from './createListSlice';

export const contactSlice = createListSlice('contacts');

export const { saved: contactSaved, removed: contactRemoved } = contactSlice.actions;
