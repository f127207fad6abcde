import { createSelector } from '@reduxjs/toolkit';

import { dateOf } from '../rules/dates';

/** The start of the current minute. */
export const selectNow = state => state.status.now;

export const selectToday = createSelector([selectNow], dateOf);

export const selectWriteFailed = state => state.status.writeFailed;

export const selectLastMark = state => state.status.lastMark;

export const selectDetailsRevision = state => state.status.detailsRevision;

export const selectVisit = state => state.status.visit;
