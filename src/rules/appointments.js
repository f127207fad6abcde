import { createAlert } from './alerts';
import { HOUR, addDays, instantOf } from './dates';
import { groupsOf, idsOf } from './lists';

export const PHOTO_LIMIT = 10;

export const VOICE_NOTE_SECONDS = 5 * 60;

const EVE_TIME = '19:00';
const SOON = 2 * HOUR;

/** What grows with use is stored apart from the appointment, and read when it is opened. */
export const NO_DETAILS = { notes: null, questions: [], attachments: [] };

export const isPhoto = ({ kind }) => kind === 'photo';

export const filesOf = attachments => attachments.map(({ file }) => file);

/** An appointment with no time has only the alert of the evening before. */
const ALERT_TIMES = {
  appointmentEve: ({ date }) => instantOf({ date: addDays(date, -1), time: EVE_TIME }),
  appointmentSoon: appointment => appointment.time && instantOf(appointment) - SOON,
};

export const planAppointmentAlerts = appointments =>
  Object.entries(ALERT_TIMES).flatMap(([kind, timeFor]) =>
    groupsOf(appointments.filter(timeFor), timeFor).map(records =>
      createAlert({ kind, at: timeFor(records[0]), records })
    )
  );

/** Applies what was added and removed, so that a transcript saved in the meantime is not lost. */
export const applyAttachmentChanges = (stored, { before, after }) => {
  const isIn = (attachments, { id }) => idsOf(attachments).includes(id);
  return [
    ...stored.filter(attachment => isIn(after, attachment) || !isIn(before, attachment)),
    ...after.filter(attachment => !isIn(before, attachment)),
  ];
};
