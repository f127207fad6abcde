import { MINUTE, addDays, dateOf, instantOf, timeOf } from './dates';
import { groupsOf } from './lists';
import { isAwaited, isMarked } from './marking';

const DAWN = '06:00';
const NOON = '12:00';
const EVENING = '18:00';

const DUE_BEFORE = 30 * MINUTE;
const DUE_AFTER = 60 * MINUTE;

/** A dose marked this morning keeps its place, so that rows stay put. */
const lastNightDoses = (doses, today) =>
  doses
    .filter(({ time }) => time >= EVENING)
    .filter(dose => isAwaited(dose) || (isMarked(dose) && dateOf(dose.actedAt) === today));

/** What Hoy lists: each section holds groups of the doses that share a time. */
export const hoySections = (days, now) => {
  const today = dateOf(now);
  const dosesOf = offset => (days[addDays(today, offset)] ?? []).filter(dose => !dose.asNeeded);
  const sections = {
    lastNight: timeOf(now) < NOON ? lastNightDoses(dosesOf(-1), today) : [],
    today: dosesOf(0),
    beforeDawn: timeOf(now) >= EVENING ? dosesOf(1).filter(({ time }) => time < DAWN) : [],
  };
  return Object.entries(sections)
    .filter(([, doses]) => doses.length > 0)
    .map(([name, doses]) => ({ name, groups: groupsOf(doses, ({ time }) => time) }));
};

export const isLongPast = (dose, now) => now > instantOf(dose) + DUE_AFTER;

export const isDue = (dose, now) =>
  dose.expected && now >= instantOf(dose) - DUE_BEFORE && !isLongPast(dose, now);

/** The group that is due and unanswered, or else the latest one whose time has come. */
export const currentGroup = (groups, now) =>
  groups.find(doses => doses.some(dose => isAwaited(dose) && isDue(dose, now))) ??
  groups.findLast(([dose]) => instantOf(dose) <= now);
