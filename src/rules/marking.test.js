import { medicineOf } from '../../test/support/medicines';
import { applyMark, applyRecount } from './marking';
import { dosesOn } from './schedules';

const AT_EIGHT = '2027-01-11T07:00:00.000Z';
const AT_NOON = '2027-01-11T11:00:00.000Z';
const TAKEN = { status: 'tomada', actedAt: AT_EIGHT };
const UNDONE = { status: 'pendiente', actedAt: null };

const doseOf = medicine => dosesOn(medicine, '2027-01-11')[0];

const afterTaking = medicine => {
  const { dose, remainingDoses } = applyMark(medicine, doseOf(medicine), TAKEN);
  return { dose, medicine: { ...medicine, remainingDoses } };
};

it('leaves the stock alone for a skipped dose', () => {
  const medicine = medicineOf();
  const skipped = { status: 'omitida', actedAt: AT_EIGHT };

  expect(applyMark(medicine, doseOf(medicine), skipped).remainingDoses).toBe(10);
});

it('uses exactly 1 in ten doses of 0.1', () => {
  const start = medicineOf({ amount: '0,1', remainingDoses: '2' });

  const end = Array.from({ length: 10 }).reduce(medicine => afterTaking(medicine).medicine, start);

  expect(end.remainingDoses).toBe(1);
});

it('keeps uncounted stock uncounted', () => {
  expect(afterTaking(medicineOf({ remainingDoses: '' })).medicine.remainingDoses).toBeNull();
});

it('returns what was subtracted, even if the amount has been edited since', () => {
  const { medicine, dose } = afterTaking(medicineOf());

  expect(applyMark({ ...medicine, dosesPerIntake: 3 }, dose, UNDONE).remainingDoses).toBe(10);
});

it('lets a later recount stand when a dose is undone', () => {
  const { medicine, dose } = afterTaking(medicineOf());

  expect(applyMark(applyRecount(medicine, 30, AT_NOON), dose, UNDONE).remainingDoses).toBe(30);
});

it('lets a recount stand when a dose taken before it is marked afterwards', () => {
  const recounted = applyRecount(medicineOf(), 30, AT_NOON);

  expect(afterTaking(recounted).medicine.remainingDoses).toBe(30);
});
