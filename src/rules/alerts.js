import { MINUTE } from './dates';

export const LONE_ALERT_ID = 1;

/** The buttons on an alert about doses. */
export const ALERT_ACTIONS = ['taken', 'snooze'];

/** Each kind has its own last digit in an alert's id. There is room for ten. */
const KINDS = [
  'dose',
  'firstFollowUp',
  'secondFollowUp',
  'snooze',
  'appointmentEve',
  'appointmentSoon',
  'endingSoon',
  'ended',
];

/**
 * The id comes from the minute that the alert is about, so planning twice gives the same alert and
 * never a second one. `records` are the doses or appointments that it names.
 */
export const createAlert = ({ kind, at, about = at, records = [] }) => ({
  id: Math.floor(about / MINUTE) * 10 + KINDS.indexOf(kind),
  kind,
  at,
  records,
});
