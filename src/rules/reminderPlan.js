import { LONE_ALERT_ID, createAlert } from './alerts';
import { DAY, MINUTE } from './dates';
import { planDoseAlerts } from './doseAlerts';
import { idsOf, sortBy, unique } from './lists';

/** iOS keeps 64 pending alerts: 60 occurrences, one early warning, and three late ones. */
const OCCURRENCES = 60;
const LATE_WARNINGS = 3;

/** The early warning follows a real alert, about a day before the last, while the phone is near. */
const warningsFor = (covered, uncovered) => {
  const end = covered.at(-1).at;
  const companion = covered.findLast(({ at }) => at <= end - DAY) ?? covered[0];
  const lateTimes = unique(uncovered.map(({ at }) => at)).slice(0, LATE_WARNINGS);
  return [
    createAlert({ kind: 'endingSoon', at: companion.at + MINUTE }),
    ...lateTimes.map(at => createAlert({ kind: 'ended', at })),
  ];
};

/** `upcoming` is what the phone should hold. `due` has had its time and is still unanswered. */
export const planReminders = ({ otherAlerts = [], ...regimen }) => {
  const { alerts, continues } = planDoseAlerts(regimen, OCCURRENCES + LATE_WARNINGS);
  const all = sortBy([...alerts, ...otherAlerts], ({ at }) => at);
  const ahead = all.filter(({ at }) => at > regimen.now);
  const covered = ahead.slice(0, OCCURRENCES);
  const uncovered = ahead.slice(OCCURRENCES);
  const runsOut = covered.length > 0 && (continues || uncovered.length > 0);
  return {
    now: regimen.now,
    due: all.filter(({ at }) => at <= regimen.now),
    upcoming: runsOut ? [...covered, ...warningsFor(covered, uncovered)] : covered,
  };
};

const toEntry = ({ id, at, records }) => ({ id, at, recordIds: idsOf(records) });

/**
 * What a sync must do, given the entries of the last one and the ids the phone has yet to show.
 * A due alert is left alone while all that it names is unanswered. Once part of that is answered,
 * it is rewritten if it has not been shown, and cleared if it has.
 */
export const planSync = ({ due, upcoming, now }, entries, unshownIds) => {
  const unanswered = new Set(due.flatMap(({ records }) => idsOf(records)));
  const past = entries.filter(({ id, at }) => at <= now && !idsOf(upcoming).includes(id));
  const untouched = past.filter(
    ({ recordIds }) => recordIds.length > 0 && recordIds.every(id => unanswered.has(id))
  );
  const outdatedIds = idsOf(past.filter(entry => !untouched.includes(entry)));
  const rewritten = due.filter(({ id }) => outdatedIds.includes(id) && unshownIds.includes(id));

  const toSchedule = [...rewritten, ...upcoming];
  const wanted = [...untouched, ...toSchedule.map(toEntry)];
  const keptIds = new Set([...idsOf(wanted), LONE_ALERT_ID]);
  return {
    toCancel: unique([...idsOf(entries), ...unshownIds]).filter(id => !keptIds.has(id)),
    toSchedule,
    entries: wanted,
  };
};
