import { toStoredValues } from '../../src/database/allRecords';
import { addDays, dateOf } from '../../src/rules/dates';
import { livedDoses, medicineSince, sampleProfile } from './builders';

/** Made-up records for trying the screens. They are no one's regimen. */
const MEDICINES = [
  { name: 'Levotiroxina', strength: '50 µg', remainingDoses: '28', notes: 'En ayunas' },
  {
    name: 'Metformina',
    strength: '850 mg',
    amount: '1/2',
    times: ['08:00', '20:00'],
    remainingDoses: '3',
    lowStockAt: '5',
  },
  { name: 'Hidroclorotiazida', strength: '25 mg', times: ['14:00'], remainingDoses: '60' },
  { name: 'Paracetamol', strength: '500 mg', days: 'other', otherKind: 'asNeeded' },
];

export const sampleHousehold = now => {
  const today = dateOf(now);
  const start = addDays(today, -45);
  const medicines = MEDICINES.map(values => medicineSince(start, values));

  return toStoredValues({
    profile: sampleProfile(now),
    medicines,
    doses: livedDoses(medicines, start, now),
    generatedThrough: today,
  });
};
