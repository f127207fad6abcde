import { FORMS } from '../../rules/amounts';
import { CONTACT_GROUPS } from '../../rules/contacts';
import { JOB_STATUS } from '../../rules/jobs';
import { REQUEST_STATUSES } from '../../rules/prescriptions';
import { TEXT_SCALE, THEMES } from '../../rules/profileForm';
import { REGIONS } from '../../rules/regions';
import { FREQUENCY_KINDS, STATUS } from '../../rules/schedules';
import * as is from './jsonTypes';

const { id, text, flag, count, date, time, timestamp, whole, oneOf, listOf, orNull, record } = is;

const note = orNull(text);
const region = oneOf(Object.keys(REGIONS));

const profile = record({
  id,
  fullName: text,
  birthDate: orNull(date),
  region,
  textScale: whole(TEXT_SCALE.least, TEXT_SCALE.most),
  theme: oneOf(THEMES),
  acceptedDisclaimerAt: timestamp,
  reminderSound: flag,
  followUps: flag,
  hideNames: flag,
  lastExportAt: timestamp,
});

const frequency = record(
  { kind: oneOf(FREQUENCY_KINDS) },
  {
    weekdays: listOf(whole(1, 7)),
    everyDays: count,
    monthDays: listOf(whole(1, 31)),
    daysOn: count,
    daysOff: count,
    everyHours: whole(1, 24),
    firstTime: time,
    courseDays: orNull(count),
  }
);

const variation = record(
  { by: oneOf(['time', 'weekday', 'step']) },
  {
    amounts: { type: 'object', additionalProperties: count },
    steps: listOf(record({ amount: count, days: orNull(count) })),
  }
);

const medicine = record({
  id,
  name: text,
  strength: note,
  form: oneOf(FORMS),
  dosesPerIntake: count,
  remainingDoses: orNull(count),
  lowStockAt: orNull(count),
  startDate: date,
  endDate: orNull(date),
  remindersOn: flag,
  notes: note,
  active: flag,
  createdAt: timestamp,
  frequency,
  variation: orNull(variation),
  photoUri: orNull(is.fileUri),
  countedAt: orNull(timestamp),
  countNumber: count,
  deletedAt: orNull(timestamp),
});

const scheduleTime = record({
  id,
  medicineId: id,
  time,
  weekdays: whole(0, 127),
  notificationIds: listOf(text),
  since: record({ date, time }),
});

const doseEvent = record(
  {
    id: is.doseId,
    medicineId: id,
    scheduledAt: is.localDateTime,
    status: oneOf(Object.values(STATUS)),
    actedAt: orNull(timestamp),
    amount: count,
    form: oneOf(FORMS),
    strength: note,
    expected: flag,
  },
  { subtracted: count, countNumber: count, asNeeded: flag }
);

const appointment = record({
  id,
  startsAt: is.dateWithOptionalTime,
  professional: note,
  placeName: note,
  address: note,
  reason: note,
  calendarEventId: note,
  notes: note,
  remindersOn: flag,
});

const attachment = record({
  id,
  appointmentId: id,
  kind: oneOf(['photo', 'audio']),
  fileUri: is.fileUri,
  durationSec: orNull(count),
  transcript: note,
  createdAt: timestamp,
});

const prescriptionRequest = record({
  id,
  medicineId: orNull(id),
  medicineText: note,
  requestedOn: date,
  status: oneOf(REQUEST_STATUSES),
  pharmacy: note,
  notes: note,
  updatedAt: timestamp,
});

const contact = record({
  id,
  name: text,
  group: oneOf(CONTACT_GROUPS),
  phoneE164: orNull(is.matching('\\+\\d+')),
  phoneText: note,
  phoneError: orNull(id),
  hasWhatsApp: flag,
  isEmergency: flag,
  notes: note,
});

const householdJob = record({
  id,
  title: text,
  contactId: orNull(id),
  dueDate: orNull(date),
  cost: orNull(count),
  currency: is.matching('[A-Z]{3}'),
  status: oneOf(Object.values(JOB_STATUS)),
  createdAt: timestamp,
});

/** The whole backup, with the doses of every month joined into `doseEvents`. */
export const BACKUP_SCHEMA = record({
  version: count,
  generatedThrough: date,
  profile,
  medicines: listOf(medicine),
  scheduleTimes: listOf(scheduleTime),
  doseEvents: listOf(doseEvent),
  appointments: listOf(appointment),
  questions: listOf(record({ id, appointmentId: id, text, asked: flag, order: count })),
  attachments: listOf(attachment),
  prescriptionRequests: listOf(prescriptionRequest),
  contacts: listOf(contact),
  householdJobs: listOf(householdJob),
  medicalCard: record({
    bloodType: orNull(is.matching('(A|B|AB|O)[+-]')),
    allergies: note,
    conditions: note,
    notes: note,
    updatedAt: orNull(timestamp),
  }),
  emergencyNumbers: listOf(
    record({ id, region, label: text, number: is.matching('[+*#]?\\d+'), confirmed: flag })
  ),
});
