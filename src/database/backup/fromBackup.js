import { filesOf } from '../../rules/appointments';
import { groupedBy, sortBy } from '../../rules/lists';
import { fileOfUri } from './layout';

const toRow = ({ id, time, since }) => ({ id, time, since });

const toDose = ({ scheduledAt, ...fields }) => ({
  ...fields,
  date: scheduledAt.slice(0, 10),
  time: scheduledAt.slice(11),
});

const toQuestion = ({ id, text, asked }) => ({ id, text, asked });

const toAttachment = ({ appointmentId, fileUri, ...fields }) => ({
  ...fields,
  file: fileOfUri(fileUri),
});

/** A calendar event's id means nothing on another phone, and could name someone else's event. */
const toAppointment = ({ startsAt, notes, ...fields }, { attachments }) => {
  const [date, time = null] = startsAt.split('T');
  return { ...fields, date, time, calendarEventId: null, files: filesOf(attachments) };
};

const medicinesOf = (backup, hasFile) => {
  const rows = groupedBy(backup.scheduleTimes, ({ medicineId }) => medicineId);
  return backup.medicines.map(({ photoUri, ...fields }) => ({
    ...fields,
    photo: photoUri && hasFile(photoUri) ? fileOfUri(photoUri) : null,
    times: sortBy(rows[fields.id] ?? [], ({ time }) => time).map(toRow),
  }));
};

const detailsOf = (backup, hasFile) => {
  const ownerOf = ({ appointmentId }) => appointmentId;
  const questions = groupedBy(
    sortBy(backup.questions, ({ order }) => order),
    ownerOf
  );
  const attachments = groupedBy(
    backup.attachments.filter(({ fileUri }) => hasFile(fileUri)),
    ownerOf
  );
  return Object.fromEntries(
    backup.appointments.map(({ id, notes }) => [
      id,
      {
        notes,
        questions: (questions[id] ?? []).map(toQuestion),
        attachments: (attachments[id] ?? []).map(toAttachment),
      },
    ])
  );
};

/** The reverse of `toBackup`. What `hasFile` says is missing from the zip is left out. */
export const fromBackup = (backup, hasFile) => {
  const details = detailsOf(backup, hasFile);
  return {
    generatedThrough: backup.generatedThrough,
    profile: backup.profile,
    medicines: medicinesOf(backup, hasFile),
    doses: backup.doseEvents.map(toDose),
    appointments: backup.appointments.map(each => toAppointment(each, details[each.id])),
    details,
    prescriptions: backup.prescriptionRequests,
    contacts: backup.contacts,
    jobs: backup.householdJobs,
    medicalCard: backup.medicalCard,
    emergencyNumbers: backup.emergencyNumbers,
  };
};
