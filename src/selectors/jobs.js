import { createSelector } from '@reduxjs/toolkit';

import { listSelectors } from '../reducers/createListSlice';
import { monthOf } from '../rules/dates';
import { dateOfJob, isPendingJob, monthTotals } from '../rules/jobs';
import { sortBy } from '../rules/lists';
import { selectToday } from './status';

const { selectAll, selectById } = listSelectors('jobs');

export const selectJob = selectById;

/** The soonest first, and those with no date last. */
export const selectPendingJobs = createSelector([selectAll], jobs =>
  sortBy(jobs.filter(isPendingJob), ({ dueDate }) => dueDate ?? 'none')
);

export const selectDoneJobs = createSelector([selectAll], jobs =>
  sortBy(
    jobs.filter(job => !isPendingJob(job)),
    dateOfJob
  ).reverse()
);

export const selectMonthTotals = createSelector([selectAll, selectToday], (jobs, today) =>
  monthTotals(jobs, monthOf(today))
);
