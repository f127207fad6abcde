import { createSelector } from '@reduxjs/toolkit';

import { listSelectors } from '../reducers/createListSlice';
import { plainText } from '../rules/fields';
import { sortBy } from '../rules/lists';

const { selectAll, selectById } = listSelectors('contacts');

export const selectContact = selectById;

export const selectContacts = createSelector([selectAll], contacts =>
  sortBy(contacts, ({ name }) => plainText(name))
);

export const selectEmergencyContacts = createSelector([selectContacts], contacts =>
  contacts.filter(({ isEmergency }) => isEmergency)
);
