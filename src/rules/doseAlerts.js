import { createAlert } from './alerts';
import { DAY, MINUTE, addDays, dateOf, instantOf } from './dates';
import { hasDosesFrom, visitComingDays } from './days';
import { groupsOf, idsOf } from './lists';
import { isAwaited } from './marking';

export const SNOOZE = 10 * MINUTE;

const FOLLOW_UPS = { firstFollowUp: 10 * MINUTE, secondFollowUp: 20 * MINUTE };

/** Far enough for a monthly medicine to fill the whole plan. */
const HORIZON_DAYS = 6 * 366;

export const wantsAlerts = (medicine, date) => medicine.remindersOn && hasDosesFrom(medicine, date);

/** Doses due in the same minute share their alerts. A snooze moves the follow-ups with it. */
const alertsForGroup = (records, { snoozes, followUps, now }) => {
  const about = instantOf(records[0]);
  const at = Math.max(about, ...records.map(({ id }) => snoozes[id] ?? 0));
  const first = createAlert({ kind: at > about ? 'snooze' : 'dose', at, about, records });
  if (!followUps || at > now + DAY) return [first];

  const later = Object.entries(FOLLOW_UPS).map(([kind, delay]) =>
    createAlert({ kind, at: at + delay, about, records })
  );
  return [first, ...later];
};

/**
 * Alerts for unanswered doses from yesterday on, until `count` of them lie ahead. `continues` says
 * whether the schedules go on beyond them.
 */
export const planDoseAlerts = ({ medicines: all, days, ...options }, count) => {
  const medicines = all.filter(({ active, remindersOn }) => active && remindersOn);
  const today = dateOf(options.now);
  const alertsFor = doses =>
    groupsOf(doses, instantOf).flatMap(group => alertsForGroup(group, options));

  const yesterdays = (days[addDays(today, -1)] ?? [])
    .filter(isAwaited)
    .filter(({ medicineId }) => idsOf(medicines).includes(medicineId));
  const alerts = alertsFor(yesterdays);
  let ahead = 0;
  const stoppedOn = visitComingDays(
    { medicines, days, today, horizonDays: HORIZON_DAYS },
    doses => {
      const ofDay = alertsFor(doses);
      alerts.push(...ofDay);
      ahead += ofDay.filter(({ at }) => at > options.now).length;
      return ahead >= count;
    }
  );
  return { alerts, continues: medicines.some(medicine => hasDosesFrom(medicine, stoppedOn)) };
};
