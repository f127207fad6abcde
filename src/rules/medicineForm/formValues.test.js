import { formOf } from '../../../test/support/medicines';
import { startDateAfterChoice } from './formValues';

const OLD_START = '2027-01-11';
const TODAY = '2027-03-01';
const TAPER = { variesBy: 'step' };
const CYCLE = { days: 'other', otherKind: 'cycle' };

it.each([
  ['a daily medicine becomes a taper', {}, TAPER, TODAY],
  ['that choice is taken back', {}, { startDate: TODAY }, OLD_START],
  ['a running taper changes its frequency', TAPER, { ...TAPER, ...CYCLE }, OLD_START],
  ['a running cycle gets steps', CYCLE, { ...TAPER, ...CYCLE }, OLD_START],
])('finds the first day when %s', (_, opened, chosen, startDate) => {
  expect(startDateAfterChoice(formOf(chosen), formOf(opened), TODAY)).toBe(startDate);
});
