import { createSelector } from '@reduxjs/toolkit';

import { listSelectors } from '../reducers/createListSlice';
import { sortBy } from '../rules/lists';
import { isOpenRequest } from '../rules/prescriptions';

const { selectAll, selectById } = listSelectors('prescriptions');

export const selectRequest = selectById;

const selectLatestFirst = createSelector([selectAll], requests =>
  sortBy(requests, ({ requestedOn }) => requestedOn).reverse()
);

export const selectOpenRequests = createSelector([selectLatestFirst], requests =>
  requests.filter(isOpenRequest)
);

export const selectClosedRequests = createSelector([selectLatestFirst], requests =>
  requests.filter(request => !isOpenRequest(request))
);

export const selectOpenRequestFor = (state, medicineId) =>
  selectOpenRequests(state).find(request => request.medicineId === medicineId);
