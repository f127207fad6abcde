import { createSelector } from '@reduxjs/toolkit';

import { selectEmergencyContacts } from './contacts';
import { selectCurrentMedicines } from './medicines';
import { selectProfile } from './profile';
import { selectToday } from './status';

export const selectMedicalCard = state => state.medicalCard;

/** Everything that the Ficha shows. */
export const selectCardRecords = createSelector(
  [selectMedicalCard, selectProfile, selectCurrentMedicines, selectEmergencyContacts, selectToday],
  (card, profile, medicines, contacts, today) => ({ card, profile, medicines, contacts, today })
);
