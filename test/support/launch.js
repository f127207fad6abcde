import { AppActions } from '../../src/actions/AppActions';
import { DoseActions } from '../../src/actions/DoseActions';
import { HistoryActions } from '../../src/actions/HistoryActions';
import { MedicineActions } from '../../src/actions/MedicineActions';
import { createSession } from '../../src/createSession';
import { dateOf, timeOf } from '../../src/rules/dates';
import { idsOf } from '../../src/rules/lists';
import { isInHistory } from '../../src/rules/marking';
import { STATUS } from '../../src/rules/schedules';
import { selectDays } from '../../src/selectors/doses';
import { selectMedicine } from '../../src/selectors/medicines';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { draftOf } from './medicines';

/** Lets the work that follows a launch or a save finish. */
export const settle = () => jest.advanceTimersByTimeAsync(20);

export const localTime = instant => `${dateOf(instant)}T${timeOf(instant)}`;

/** Starts the app with no screens, and returns short ways to act on it and look at it. */
export const launch = async (device = createFakeDevice()) => {
  const session = createSession(device);
  const { error } = await session.open();
  if (error) throw error;
  await settle();

  const dispatch = action => session.getState().store.dispatch(action);
  const select = (selector, ...args) => selector(session.getState().store.getState(), ...args);

  return {
    device,
    dispatch,
    select,
    add: values => dispatch(MedicineActions.add(draftOf(values))),
    edit: ({ id }, values, options) => dispatch(MedicineActions.edit(id, draftOf(values), options)),
    take: (...doses) => dispatch(DoseActions.mark(idsOf(doses), STATUS.TAKEN)),
    correct: ({ id }, status, time) =>
      dispatch(
        DoseActions.correct([id], { status, actedAt: time ? new Date(time).toISOString() : null })
      ),
    /** Time passes with the app in the background, and then the person comes back to it. */
    returnAt: async time => {
      await device.reminders.advanceTo(time);
      await dispatch(AppActions.refresh());
    },
    doses: (date = dateOf(device.clock.now())) => select(selectDays)[date],
    stock: ({ id }) => select(selectMedicine, id).remainingDoses,
    history: async (from, to) =>
      (await dispatch(HistoryActions.read({ from, to }))).filter(dose =>
        isInHistory(dose, device.clock.now())
      ),
    alertsOn: date => device.reminders.pending.filter(({ at }) => dateOf(at) === date),
    alertTimesOn: date =>
      device.reminders.pending.filter(({ at }) => dateOf(at) === date).map(({ at }) => timeOf(at)),
  };
};

export const launchAt = now => launch(createFakeDevice({ now }));

/** The process dies, with whatever it had yet to do, and a new one starts on the same phone. */
export const relaunch = async ({ device }, time = device.clock.now()) => {
  jest.clearAllTimers();
  await device.reminders.advanceTo(time);
  return launch(device);
};
