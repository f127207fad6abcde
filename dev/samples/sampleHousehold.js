import { addDays, dateOf, timestampOf } from '../../src/rules/dates';
import {
  appointmentsOf,
  contactOf,
  jobOf,
  livedDoses,
  medicineSince,
  requestOf,
  sampleProfile,
} from './builders';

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

/** The 555-01 numbers are set aside for fiction. */
const CONTACTS = [
  { name: 'Electrodomésticos Peña', group: 'servicio', phoneText: '+1 212 555 0123' },
  { name: 'Lucía Ortega', phoneText: '+1 787 555 0123', isEmergency: true, notes: 'Hija' },
  { name: 'Centro de salud', group: 'medico', phoneText: '555 0123', hasWhatsApp: false },
];

const COMING_VISIT = {
  professional: 'Otorrinolaringología',
  reason: 'Revisión del oído',
  time: '10:30',
  placeName: 'Hospital General',
  address: 'Calle Mayor 1, Madrid',
  asks: ['¿Es normal el zumbido por la noche?', '¿Cuándo es la próxima revisión?'],
};

const CARD = {
  bloodType: 'A+',
  allergies: 'Penicilina',
  conditions: 'Diabetes tipo 2\nHipotiroidismo',
};

export const sampleHousehold = now => {
  const today = dateOf(now);
  const start = addDays(today, -45);
  const medicines = MEDICINES.map(values => medicineSince(start, values));
  const contacts = CONTACTS.map(contactOf);
  const repair = { contactId: contacts[0].id, dueDate: addDays(today, 2), cost: '85,50' };

  return {
    profile: sampleProfile(now),
    medicines,
    doses: livedDoses(medicines, start, now),
    generatedThrough: today,
    medicalCard: { ...CARD, updatedAt: timestampOf(now) },
    ...appointmentsOf([
      { ...COMING_VISIT, date: addDays(today, 3) },
      { professional: 'Cardiología', date: addDays(today, -20), notes: 'Volver en seis meses.' },
    ]),
    contacts,
    jobs: [
      jobOf({ title: 'Reparar la lavadora', ...repair }, now),
      jobOf({ title: 'Impermeabilizar la terraza', cost: '1.240', status: 'hecha' }, now),
    ],
    prescriptions: [
      requestOf(medicines[0], today, 'solicitada'),
      requestOf(medicines[2], start, 'recogida'),
    ],
    emergencyNumbers: [
      { id: 'general', region: 'ES', label: 'Emergencias', number: '112', confirmed: false },
    ],
  };
};
