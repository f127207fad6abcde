import { medicineOf } from '../../test/support/medicines';
import { forecastStock, isLow } from './stock';

const TODAY = '2027-01-11';

const forecastOf = values => forecastStock(medicineOf(values), {}, TODAY);

it('is low at the threshold', () => {
  expect(isLow(medicineOf({ lowStockAt: '10' }), TODAY)).toBe(true);
});

it('is never low while uncounted', () => {
  expect(isLow(medicineOf({ remainingDoses: '', lowStockAt: '3' }), TODAY)).toBe(false);
});

it('lasts until the last dose that it covers', () => {
  expect(forecastOf().lastCovered.date).toBe('2027-01-20');
});

it('follows the amounts of a taper', () => {
  const taper = { variesBy: 'step', 'step0@amount': '4', 'step0@days': '2', 'step1@amount': '1' };

  expect(forecastOf(taper).lastCovered.date).toBe('2027-01-14');
});

it('says when it outlasts the plan', () => {
  expect(forecastOf({ endDate: '2027-01-20' })).toEqual({ lasts: 'toEnd' });
});

it('says when it does not cover the next dose', () => {
  expect(forecastOf({ remainingDoses: '½' }).lasts).toBe('notEnough');
});

it('counts doses for an as-needed medicine', () => {
  expect(forecastOf({ days: 'other', otherKind: 'asNeeded', amount: '3' }).doseCount).toBe(3);
});
