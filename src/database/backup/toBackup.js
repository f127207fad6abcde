import { WEEKDAYS } from '../../rules/dates';
import { FORMAT_VERSION } from '../migrations';
import { uriOfFile } from './layout';

/** Monday is the lowest bit. */
const weekdayMask = ({ weekdays = WEEKDAYS }) =>
  weekdays.reduce((mask, day) => mask + 2 ** (day - 1), 0);

const toMedicine = ({ times, photo, ...fields }) => ({
  ...fields,
  photoUri: photo && uriOfFile(photo),
});

/** Alerts are shared between medicines and belong to one phone, so no row has ids to export. */
const toScheduleTimes = ({ id, times, frequency }) =>
  times.map(row => ({
    ...row,
    medicineId: id,
    weekdays: weekdayMask(frequency),
    notificationIds: [],
  }));

const toDoseEvent = ({ date, time, ...fields }) => ({ ...fields, scheduledAt: `${date}T${time}` });

const toAppointment = ({ date, time, files, ...fields }, { notes }) => ({
  ...fields,
  startsAt: time ? `${date}T${time}` : date,
  notes,
});

const toQuestions = ([appointmentId, { questions }]) =>
  questions.map((question, order) => ({ ...question, appointmentId, order }));

const toAttachments = ([appointmentId, { attachments }]) =>
  attachments.map(({ file, ...fields }) => ({
    ...fields,
    appointmentId,
    fileUri: uriOfFile(file),
  }));

/** All the records as the backup's flat lists. docs/data.md describes them. */
export const toBackup = records => ({
  version: FORMAT_VERSION,
  generatedThrough: records.generatedThrough,
  profile: records.profile,
  medicines: records.medicines.map(toMedicine),
  scheduleTimes: records.medicines.flatMap(toScheduleTimes),
  doseEvents: records.doses.map(toDoseEvent),
  appointments: records.appointments.map(each => toAppointment(each, records.details[each.id])),
  questions: Object.entries(records.details).flatMap(toQuestions),
  attachments: Object.entries(records.details).flatMap(toAttachments),
  prescriptionRequests: records.prescriptions,
  contacts: records.contacts,
  householdJobs: records.jobs,
  medicalCard: records.medicalCard,
  emergencyNumbers: records.emergencyNumbers,
});
