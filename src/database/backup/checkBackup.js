import { weakMapMemoize } from '@reduxjs/toolkit';
import Ajv from 'ajv';

import { idsOf } from '../../rules/lists';
import { Refusal } from '../../utilities/Refusal';
import { BACKUP_SCHEMA } from './schema';

/** Compiled on first use, so that launching does not pay for it. Unknown fields are dropped. */
const getValidator = weakMapMemoize(() =>
  new Ajv({ removeAdditional: true, meta: false, validateSchema: false }).compile(BACKUP_SCHEMA)
);

/** Each list whose records point at another list, with the field that does. */
const LINKS = [
  ['scheduleTimes', 'medicineId', 'medicines'],
  ['doseEvents', 'medicineId', 'medicines'],
  ['prescriptionRequests', 'medicineId', 'medicines'],
  ['questions', 'appointmentId', 'appointments'],
  ['attachments', 'appointmentId', 'appointments'],
  ['householdJobs', 'contactId', 'contacts'],
];

const linksHold = backup =>
  LINKS.every(([list, field, target]) => {
    const ids = new Set([null, ...idsOf(backup[target])]);
    return backup[list].every(each => ids.has(each[field]));
  });

/** A repeated schedule row or dose would show twice on Hoy. */
const idsAreUnique = backup =>
  Object.values(backup)
    .filter(Array.isArray)
    .every(list => new Set(idsOf(list)).size === list.length);

const requestsAreNamed = ({ prescriptionRequests }) =>
  prescriptionRequests.every(({ medicineId, medicineText }) => medicineId ?? medicineText);

export const checkBackup = backup => {
  const validate = getValidator();
  if (![validate, idsAreUnique, linksHold, requestsAreNamed].every(holds => holds(backup))) {
    throw new Refusal('backup_invalid', { cause: validate.errors });
  }
};
