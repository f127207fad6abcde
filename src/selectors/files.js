import { selectAppointments } from './appointments';
import { selectEveryMedicine } from './medicines';

/** The name of every file that some record points at. */
export const selectUsedFiles = state => [
  ...selectAppointments(state).flatMap(({ files }) => files),
  ...selectEveryMedicine(state).flatMap(({ photo }) => photo ?? []),
];
