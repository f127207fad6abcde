import { readMonth } from '../database/history';
import { datesBetween, monthOf } from '../rules/dates';
import { unique } from '../rules/lists';
import { selectRegimen } from '../selectors/doses';

/** Every dose between two dates, oldest first. A day in the store is newer than its stored copy. */
const read =
  ({ from, to }) =>
  (dispatch, getState, { database, inStorageTurn }) =>
    inStorageTurn(async () => {
      const dates = datesBetween(from, to);
      const months = unique(dates.map(monthOf));
      const stored = await Promise.all(months.map(month => readMonth(database, month)));
      const { days: open, medicines } = selectRegimen(getState());
      const days = Object.assign({}, ...stored, open);
      return dates.flatMap(date => days[date] ?? []).filter(dose => medicines[dose.medicineId]);
    });

export const HistoryActions = { read };
