import { NO_DETAILS } from '../rules/appointments';
import { detailsKey } from './keys';

/** An appointment's questions, notes and attachments are one stored value of their own. */
export const readDetails = async (database, id) =>
  (await database.read(detailsKey(id))) ?? NO_DETAILS;

export const writeDetails = (database, id, details) => database.write(detailsKey(id), details);
