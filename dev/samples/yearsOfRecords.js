import { addDays, dateOf, datesBetween, timestampOf } from '../../src/rules/dates';
import { newId } from '../../src/utilities/newId';
import {
  appointmentsOf,
  contactOf,
  jobOf,
  livedDoses,
  medicineSince,
  requestOf,
  sampleProfile,
} from './builders';

const NAMES =
  'Amlodipino Atorvastatina Bisoprolol Enalapril Furosemida Hidroclorotiazida Levotiroxina Losartán Metformina Omeprazol'.split(
    ' '
  );

/** About five minutes of speech. */
const TRANSCRIPT = 'La tensión está bien y volveremos a mirarla en la próxima revisión. '.repeat(
  60
);

const everyNthDate = (start, end, step) =>
  datesBetween(start, end).filter((_, index) => index % step === 0);

const visitOn = date => {
  const id = newId();
  const createdAt = timestampOf(date);
  return {
    date,
    time: '10:30',
    professional: 'Cardiología',
    reason: 'Revisión de la tensión',
    placeName: 'Hospital General',
    address: 'Calle Mayor 1, Madrid',
    notes: 'Volver la semana que viene con los análisis.',
    asks: ['¿Es normal el mareo?', '¿Puedo viajar?', '¿Cuándo vuelvo?'],
    attachments: [
      { id, kind: 'audio', file: `${id}.m4a`, durationSec: 300, transcript: TRANSCRIPT, createdAt },
    ],
  };
};

/**
 * A heavy user: 10 medicines and 20 doses a day, a transcribed appointment and a job each week, and
 * a prescription for each medicine each month. The voice notes have no files.
 */
export const yearsOfRecords = (years, now) => {
  const today = dateOf(now);
  const start = addDays(today, -365 * years);
  const weeks = everyNthDate(start, addDays(today, 28), 7);
  const medicines = NAMES.map(name =>
    medicineSince(start, {
      name,
      strength: '20 mg',
      times: ['08:00', '20:00'],
      remainingDoses: '90',
    })
  );

  return {
    profile: sampleProfile(now),
    medicines,
    doses: livedDoses(medicines, start, now),
    generatedThrough: today,
    ...appointmentsOf(weeks.map(visitOn)),
    contacts: Array.from({ length: 40 }, (_, index) =>
      contactOf({ name: `Contacto ${index + 1}`, phoneText: `+1 212 555 01${index + 10}` })
    ),
    jobs: weeks.map(dueDate =>
      jobOf(
        { title: 'Limpieza', dueDate, cost: '45', status: dueDate < today ? 'hecha' : 'pendiente' },
        now
      )
    ),
    prescriptions: everyNthDate(start, today, 30).flatMap(date =>
      medicines.map(medicine => requestOf(medicine, date, 'recogida'))
    ),
    emergencyNumbers: [],
  };
};
