import { addDays, datesBetween, instantOf } from './dates';
import { groupedBy, mapValues, objectFrom, sortBy, unique } from './lists';
import { isAwaited, isMarked } from './marking';
import { dosesOn, hasEnded, isAsNeeded } from './schedules';

/** `days` maps a date to its doses. The store holds only the open days; the rest is history. */
const DAYS_AHEAD = 7;

export const openDates = today => datesBetween(addDays(today, -1), addDays(today, DAYS_AHEAD));

export const daysFrom = doses => groupedBy(doses, ({ date }) => date);

const inTimeOrder = doses => sortBy(doses, ({ time, id }) => time + id);

export const withDose = (doses, dose) => {
  const others = doses.filter(({ id }) => id !== dose.id);
  return dose.asNeeded && !isMarked(dose) ? others : inTimeOrder([...others, dose]);
};

export const withoutMedicines = (days, medicineIds) =>
  mapValues(days, doses => doses.filter(({ medicineId }) => !medicineIds.includes(medicineId)));

/** A day's doses by the current schedules. A marked dose, or its time, is never offered again. */
export const planDay = (medicines, date, known = []) => {
  const marked = known.filter(isMarked);
  const isTwin = (a, b) => a.id === b.id || (a.medicineId === b.medicineId && a.time === b.time);
  const scheduled = medicines.flatMap(medicine => dosesOn(medicine, date));
  return inTimeOrder([
    ...marked,
    ...scheduled.filter(dose => !marked.some(other => isTwin(dose, other))),
  ]);
};

/** An edit applies from today on. Earlier days stay as they were. */
export const replanDays = (medicines, days, today) =>
  mapValues(days, (doses, date) => (date < today ? doses : planDay(medicines, date, doses)));

/** The dates that went by with no doses generated, because the app stayed closed. */
const missedDates = (generatedThrough, today) =>
  generatedThrough === null ? [] : datesBetween(addDays(generatedThrough, 1), addDays(today, -1));

/** Open dates whose doses, and so whose marks, are in history: after a restore or a clock set back. */
export const datesToReopen = ({ days, generatedThrough }, today) =>
  openDates(today).filter(date => !days[date] && date <= generatedThrough);

export const datesToRoll = ({ days, generatedThrough }, today) =>
  unique([...Object.keys(days), ...missedDates(generatedThrough, today), ...openDates(today)]);

/** Every day that a move to `today` touches. `history` matters when the clock has gone back. */
export const rollDays = (regimen, history, today) => {
  const medicines = Object.values(regimen.medicines);
  const missed = new Set(missedDates(regimen.generatedThrough, today));
  return objectFrom(datesToRoll(regimen, today), date => {
    const known = regimen.days[date] ?? history[date] ?? [];
    return date >= today || missed.has(date) ? planDay(medicines, date, known) : known;
  });
};

export const hasDosesFrom = (medicine, date) =>
  medicine.active && !isAsNeeded(medicine) && !hasEnded(medicine, date);

/**
 * Hands `visit` each day's unanswered doses in time order, until it returns true, the medicines end
 * or the horizon is reached. Returns the date on which it stopped.
 */
export const visitComingDays = ({ medicines, days, today, horizonDays }, visit) => {
  const horizon = addDays(today, horizonDays);
  const hasMore = date => date < horizon && medicines.some(each => hasDosesFrom(each, date));
  const awaitedOn = date => planDay(medicines, date, days[date]).filter(isAwaited);

  let date = today;
  while (hasMore(date) && !visit(awaitedOn(date))) date = addDays(date, 1);
  return date;
};

/** The next unanswered doses of a medicine, at or after `now`. */
export const nextDoses = ({ medicine, days, today, now }, count) => {
  const found = [];
  visitComingDays({ medicines: [medicine], days, today, horizonDays: 3 * 366 }, doses => {
    found.push(...doses.filter(dose => instantOf(dose) >= now));
    return found.length >= count;
  });
  return found.slice(0, count);
};
