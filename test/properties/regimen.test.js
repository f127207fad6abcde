import fc from 'fast-check';

import { MedicineActions } from '../../src/actions/MedicineActions';
import { HOUR, addDays, dateOf, instantOf } from '../../src/rules/dates';
import { idsOf, unique } from '../../src/rules/lists';
import { isAwaited, isMarked, isTaken } from '../../src/rules/marking';
import { dosesOn } from '../../src/rules/schedules';
import { selectMedicines } from '../../src/selectors/medicines';
import { mapInTurn } from '../../src/utilities/turns';
import { everythingIn } from '../support/backups';
import { launchAt, relaunch } from '../support/launch';
import { START, anyStep, medicineForm, movedTimes } from './arbitraries';

const RUNS = { seed: 20270111, numRuns: 60 };

const oneOf = (items, pick) => items[pick % items.length];

/** Lives through the steps, and calls `check` after each. `marks` is what the person has marked. */
const live = async (forms, steps, check) => {
  setTimeZone('Europe/Madrid');
  let app = await launchAt(`${START}T07:00`);
  const { clock, reminders } = app.device;
  const medicines = await mapInTurn(forms, app.add);
  const marks = new Map();
  const allDoses = async () => (await everythingIn(app)).records.doses;

  const actions = {
    take: async ({ pick }) => {
      const dose = oneOf(app.doses(), pick);
      if (dose && !marks.has(dose.id)) marks.set(dose.id, 'tomada');
      if (dose) await app.take(dose);
    },
    correct: async ({ pick, status }) => {
      const dose = oneOf(
        (await allDoses()).filter(({ date }) => date <= dateOf(clock.now())),
        pick
      );
      if (!dose) return;
      marks.set(dose.id, status);
      if (status === 'pendiente') marks.delete(dose.id);
      await app.correct(dose, status, status !== 'pendiente' && clock.now());
    },
    snooze: ({ pick }) => {
      const alert = oneOf(
        reminders.delivered.filter(({ doseIds }) => doseIds.length > 0),
        pick
      );
      return alert && reminders.press(alert, 'snooze');
    },
    pause: ({ pick }) => app.dispatch(MedicineActions.pause(oneOf(medicines, pick).id)),
    resume: ({ pick }) => app.dispatch(MedicineActions.resume(oneOf(medicines, pick).id)),
    edit: ({ pick, values }) => app.edit(oneOf(medicines, pick), values),
    wait: ({ hours }) => app.returnAt(clock.now() + hours * HOUR),
    travel: ({ zone }) => {
      setTimeZone(zone);
      return app.returnAt(clock.now());
    },
    relaunch: async () => {
      app = await relaunch(app);
    },
  };

  await mapInTurn(steps, async step => {
    const before = await allDoses();
    await actions[step.name](step);
    const state = { medicines: app.select(selectMedicines), alerts: reminders.pending };
    check({ ...state, before, doses: await allDoses(), marks, now: clock.now() });
  });
};

const expectAlways = check =>
  fc.assert(
    fc.asyncProperty(
      fc.array(medicineForm, { minLength: 1, maxLength: 3 }),
      fc.array(anyStep, { minLength: 8, maxLength: 20 }),
      (forms, steps) => live(forms, steps, check)
    ),
    RUNS
  );

it('never holds a dose twice', () =>
  expectAlways(({ doses }) => expect(unique(idsOf(doses))).toHaveLength(doses.length)));

it('never offers more in a day after its times are moved', () =>
  fc.assert(
    fc.asyncProperty(movedTimes, fc.nat(), async ([times, moved], pick) => {
      const app = await launchAt(`${START}T00:00`);
      const medicine = await app.add({ times, startDate: START });
      await app.take(oneOf(app.doses(), pick));

      await app.edit(medicine, { times: moved, startDate: START });

      expect(app.doses()).toHaveLength(times.length);
    }),
    RUNS
  ));

it('keeps every mark, and invents none', () =>
  expectAlways(({ doses, marks }) =>
    expect(new Map(doses.filter(isMarked).map(({ id, status }) => [id, status]))).toEqual(marks)
  ));

it('has every dose that the schedules give today', () =>
  expectAlways(({ doses, medicines, now }) => {
    const scheduled = medicines.flatMap(medicine => dosesOn(medicine, dateOf(now)));

    const slotOf = ({ medicineId, date, time }) => `${medicineId} ${date} ${time}`;
    const held = new Set([...idsOf(doses), ...doses.filter(isMarked).map(slotOf)]);

    expect(scheduled.filter(dose => !held.has(dose.id) && !held.has(slotOf(dose)))).toEqual([]);
  }));

it('loses no dose of a past day', () =>
  expectAlways(({ before, doses, now }) => {
    const past = before.filter(({ date }) => date <= addDays(dateOf(now), -1));

    expect(idsOf(doses)).toEqual(expect.arrayContaining(idsOf(past)));
  }));

it('has stock that adds up with what was taken', () =>
  expectAlways(({ doses, medicines }) =>
    medicines.forEach(({ id, remainingDoses }) => {
      const taken = doses.filter(dose => dose.medicineId === id && isTaken(dose));

      expect(taken.reduce((sum, { amount }) => sum + amount, remainingDoses)).toBeCloseTo(1000, 6);
    })
  ));

it('holds at most 64 alerts', () =>
  expectAlways(({ alerts }) => expect(alerts.length).toBeLessThanOrEqual(64)));

it('never rings for a marked dose', () =>
  expectAlways(({ alerts, marks }) =>
    expect(alerts.flatMap(({ doseIds }) => doseIds).filter(id => marks.has(id))).toEqual([])
  ));

it('rings once, on time, for each dose of the next twelve hours', () =>
  expectAlways(({ alerts, doses, now }) =>
    doses
      .filter(dose => isAwaited(dose) && instantOf(dose) > now && instantOf(dose) < now + 12 * HOUR)
      .forEach(dose => {
        const own = alerts.filter(
          ({ at, doseIds }) => at === instantOf(dose) && doseIds.includes(dose.id)
        );

        expect(own).toHaveLength(1);
      })
  ));
