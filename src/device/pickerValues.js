import { instantOf, wallClockOf } from '../rules/dates';

/** Pickers want a whole Date. Noon on a winter's day fills the other half, far from clock changes. */
export const toPickerDate = (mode, value) =>
  new Date(instantOf({ date: '2024-01-15', time: '12:00', [mode]: value }));

export const fromPickerDate = (mode, date) => wallClockOf(date)[mode];
