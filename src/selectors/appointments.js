import { createSelector } from '@reduxjs/toolkit';

import { listSelectors } from '../reducers/createListSlice';
import { sortBy } from '../rules/lists';
import { selectToday } from './status';

const { selectAll, selectById } = listSelectors('appointments');

export const selectAppointment = selectById;

export const selectAppointments = selectAll;

const inOrder = appointments => sortBy(appointments, ({ date, time }) => date + (time ?? ''));

/** Today's appointments count as coming all day. */
export const selectComingAppointments = createSelector([selectAll, selectToday], (all, today) =>
  inOrder(all.filter(({ date }) => date >= today))
);

export const selectPastAppointments = createSelector([selectAll, selectToday], (all, today) =>
  inOrder(all.filter(({ date }) => date < today)).reverse()
);

/** All of today's, and the next one after today. */
export const selectHoyAppointments = createSelector(
  [selectComingAppointments, selectToday],
  (coming, today) => coming.slice(0, coming.filter(({ date }) => date === today).length + 1)
);

export const selectAppointmentsWithAlerts = createSelector([selectComingAppointments], coming =>
  coming.filter(({ remindersOn }) => remindersOn)
);
