import { createSelector } from '@reduxjs/toolkit';

import { listSelectors } from '../reducers/createListSlice';
import { selectRegion } from './profile';

const { selectAll, selectById } = listSelectors('emergencyNumbers');

export const selectEmergencyNumber = selectById;

/** Numbers belong to their region. Those of other regions are hidden, never deleted. */
export const selectEmergencyNumbers = createSelector([selectAll, selectRegion], (numbers, region) =>
  numbers.filter(number => number.region === region)
);
