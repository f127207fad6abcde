import { eraseFromHistory, readMonth, readableMonths, writeMonth } from '../database/history';
import { dayReopened, daysRolled, historyErased } from '../reducers/RegimenReducer';
import { clockRead } from '../reducers/StatusReducer';
import { dateOf, monthOf } from '../rules/dates';
import { datesToReopen, datesToRoll, openDates, rollDays } from '../rules/days';
import { groupsOf, objectFrom, unique } from '../rules/lists';
import { selectDays, selectRegimen } from '../selectors/doses';

/**
 * Days that leave the store are queued in their month first, so no kill can lose them. The days of
 * a month that cannot be read stay in the store, rather than be written over it.
 */
const moveTo =
  today =>
  async (dispatch, getState, { database }) => {
    const touched = unique(datesToRoll(selectRegimen(getState()), today).map(monthOf));
    const months = await readableMonths(database, touched);
    const needed = datesToReopen(selectRegimen(getState()), today).map(monthOf);
    if (!needed.every(month => months[month])) throw new Error('The days to open cannot be read');

    const history = Object.assign({}, ...Object.values(months));
    const days = rollDays(selectRegimen(getState()), history, today);

    const open = openDates(today);
    const pick = dates => objectFrom(dates, date => days[date]);
    const stays = date => open.includes(date) || !months[monthOf(date)];
    const leaving = Object.keys(days).filter(date => !stays(date));
    groupsOf(leaving, monthOf).forEach(dates => {
      const month = monthOf(dates[0]);
      writeMonth(database, month, { ...months[month], ...pick(dates) });
    });
    dispatch(
      daysRolled({ days: pick(Object.keys(days).filter(stays)), generatedThrough: open.at(-1) })
    );
  };

/** Brings the store up to the phone's clock. Call it before anything that depends on the date. */
const catchUp =
  () =>
  (dispatch, getState, { device, inStorageTurn }) =>
    inStorageTurn(async () => {
      const now = device.clock.now();
      const held = Object.keys(selectDays(getState())).sort();
      if (held.join() !== openDates(dateOf(now)).join()) await dispatch(moveTo(dateOf(now)));
      dispatch(clockRead(now));
    });

/** Dispatches an action with an old day back in the store, so its dose and stock change as one. */
const withDay =
  (date, action) =>
  (dispatch, getState, { database, inStorageTurn }) =>
    inStorageTurn(async () => {
      if (!selectDays(getState())[date]) {
        const days = await readMonth(database, monthOf(date));
        const { medicines } = selectRegimen(getState());
        const doses = (days[date] ?? []).filter(({ medicineId }) => medicines[medicineId]);
        dispatch(dayReopened({ date, doses }));
      }
      dispatch(action);
    });

/** If this fails or is cut short, the ids stay listed and the next launch goes on. */
const eraseDeletedHistory =
  () =>
  (dispatch, getState, { database, inStorageTurn }) =>
    inStorageTurn(async () => {
      const { erasedIds } = selectRegimen(getState());
      if (erasedIds.length === 0) return;
      await eraseFromHistory(database, erasedIds);
      dispatch(historyErased(erasedIds));
    }).catch(() => {});

export const DayActions = { catchUp, withDay, eraseDeletedHistory };
