import { withoutMedicines } from '../rules/days';
import { mapInTurn } from '../utilities/turns';
import { monthKey, monthsAmong } from './keys';

/** Doses from before the open days live in one stored value per month: date to doses. */
export const readMonth = async (database, month) => (await database.read(monthKey(month))) ?? {};

export const writeMonth = (database, month, days) => {
  const filled = Object.entries(days).filter(([, doses]) => doses.length > 0);
  database.write(monthKey(month), filled.length > 0 ? Object.fromEntries(filled) : null);
};

export const storedMonths = async database => monthsAmong(await database.keys());

/** Month to days, leaving out any month that cannot be read. */
export const readableMonths = async (database, months) => {
  const results = await Promise.allSettled(
    months.map(async month => [month, await readMonth(database, month)])
  );
  return Object.fromEntries(results.filter(({ value }) => value).map(({ value }) => value));
};

export const eraseFromHistory = async (database, medicineIds) =>
  mapInTurn(await storedMonths(database), async month => {
    writeMonth(database, month, withoutMedicines(await readMonth(database, month), medicineIds));
    await database.flush();
  });
