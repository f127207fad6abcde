import { jobToForm, monthTotals, readJobForm } from './jobs';

const job = fields => ({
  cost: 0.1,
  currency: 'EUR',
  status: 'hecha',
  dueDate: null,
  createdAt: '2027-01-11T10:00:00.000Z',
  ...fields,
});

const januaryTotals = (...jobs) => monthTotals(jobs.map(job), '2027-01');

it('adds cents exactly, and shows the pending part', () => {
  expect(januaryTotals({}, { cost: 0.2, status: 'pendiente' })).toEqual([
    { currency: 'EUR', total: 0.3, pending: 0.2 },
  ]);
});

it('keeps currencies apart', () => {
  expect(januaryTotals({}, { currency: 'USD' })).toHaveLength(2);
});

it('goes by the due date when there is one', () => {
  expect(januaryTotals({ dueDate: '2027-02-01' })).toEqual([]);
});

it('does not count no cost as zero', () => {
  expect(januaryTotals({ cost: null })).toEqual([]);
});

it('does not save euros as pesos', () => {
  const values = { ...jobToForm(undefined, 'MX'), title: 'Pintar', cost: '45 €' };

  expect(readJobForm(values, 'MX').errors).toEqual({ cost: 'other_currency' });
});
