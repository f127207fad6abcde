import { contactRemoved } from './ContactReducer';
import { createListSlice, updateWhere } from './createListSlice';

export const jobSlice = createListSlice('jobs', builder =>
  builder.addCase(contactRemoved, (state, { payload: id }) =>
    updateWhere(state, job => job.contactId === id, { contactId: null })
  )
);

export const { saved: jobSaved, edited: jobEdited, removed: jobRemoved } = jobSlice.actions;
