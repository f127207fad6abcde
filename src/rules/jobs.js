import currency from 'currency.js';

import { costToText, currencyNamedIn, parseCost } from './costs';
import { dateOf, monthOf } from './dates';
import { parseLine, readFields, required } from './fields';
import { groupsOf } from './lists';
import { REGIONS } from './regions';

export const JOB_STATUS = { PENDING: 'pendiente', DONE: 'hecha' };

export const CURRENCIES = 'USD EUR MXN CLP PEN ARS BOB CAD COP CRC DOP GBP GTQ UYU'.split(' ');

export const isPendingJob = ({ status }) => status === JOB_STATUS.PENDING;

export const dateOfJob = ({ dueDate, createdAt }) => dueDate ?? dateOf(createdAt);

const sumCosts = jobs => jobs.reduce((sum, { cost }) => sum.add(cost), currency(0)).value;

/** One total for each currency. They are never converted. */
export const monthTotals = (jobs, month) => {
  const counted = jobs.filter(job => job.cost !== null && monthOf(dateOfJob(job)) === month);
  return groupsOf(counted, job => job.currency).map(group => ({
    currency: group[0].currency,
    total: sumCosts(group),
    pending: sumCosts(group.filter(isPendingJob)),
  }));
};

export const jobToForm = (job, region) => ({
  title: job?.title ?? '',
  contactId: job?.contactId ?? '',
  dueDate: job?.dueDate ?? null,
  cost: costToText(job?.cost ?? null, region),
  currency: job?.currency ?? REGIONS[region].currency,
  status: job?.status ?? JOB_STATUS.PENDING,
});

const parseCostIn = ({ cost, currency: chosen }, region) =>
  (currencyNamedIn(cost) ?? chosen) === chosen
    ? parseCost(cost, region)
    : { error: 'other_currency' };

export const readJobForm = (values, region) =>
  readFields({
    title: required(parseLine(values.title), 'job_title_missing'),
    contactId: { value: values.contactId || null },
    dueDate: { value: values.dueDate },
    cost: parseCostIn(values, region),
    currency: { value: values.currency },
    status: { value: values.status },
  });
