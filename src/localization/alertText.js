import { weakMapMemoize } from '@reduxjs/toolkit';

import { stringsOf } from '.';
import { LONE_ALERT_ID } from '../rules/alerts';
import { weekdayOf } from '../rules/dates';
import { idsOf, unique } from '../rules/lists';
import { formatAmount } from './amountText';
import { describeTime, titleOf } from './appointmentText';
import { formatDay, formatTime, formatWeekday } from './dateText';
import { formatMedicineName } from './medicineText';
import { capitalize, joinFacts } from './words';

const t = stringsOf('alerts');

// Sixty alerts repeat the same few titles and lines, so each is worded once.
const doseTitle = weakMapMemoize((weekday, time) =>
  capitalize(t('doseTitle', { weekday: formatWeekday(weekday), time: formatTime(time) }))
);
const doseLine = weakMapMemoize((name, strength, amount, form) =>
  t('doseLine', {
    name: formatMedicineName({ name, strength }),
    amount: formatAmount(amount, form),
  })
);

/** An alert can be read a day later, so it names the day, the time, the medicines and the amounts. */
const describeDoses = (doses, { medicinesById, hideNames }) => {
  const lineOf = ({ medicineId, strength, amount, form }) =>
    doseLine(medicinesById[medicineId].name, strength, amount, form);
  return {
    title: doseTitle(weekdayOf(doses[0].date), doses[0].time),
    body: hideNames
      ? t('hiddenDoses', { count: doses.length })
      : doses.map(lineOf).sort().join('\n'),
    doseIds: idsOf(doses),
  };
};

const describeFollowUp = (doses, settings) => {
  const text = describeDoses(doses, settings);
  return { ...text, body: `${t('followUp')}\n${text.body}` };
};

const describeAppointments = (appointments, { hideNames }) => {
  const { date } = appointments[0];
  const lineOf = each =>
    joinFacts(unique([describeTime(each), ...(hideNames ? [] : [titleOf(each), each.placeName])]));
  return {
    title: t('appointmentTitle', { count: appointments.length, day: formatDay(date, date) }),
    body: appointments.map(lineOf).join('\n'),
  };
};

const TEXT_BY_KIND = {
  dose: describeDoses,
  snooze: describeDoses,
  firstFollowUp: describeFollowUp,
  secondFollowUp: describeFollowUp,
  appointmentEve: describeAppointments,
  appointmentSoon: describeAppointments,
  endingSoon: () => ({ title: t('endingSoon'), body: t('openToContinue') }),
  ended: () => ({ title: t('ended'), body: t('openToContinue') }),
};

/** Turns planned alerts into the occurrences that a ReminderScheduler takes. */
export const describeAlerts = (alerts, medicinesById, { hideNames, reminderSound }) =>
  alerts.map(({ id, kind, at, records }) => ({
    id,
    at,
    silent: !reminderSound,
    doseIds: [],
    ...TEXT_BY_KIND[kind](records, { medicinesById, hideNames }),
  }));

/** A single alert outside the plan: 'test' or 'notSaved'. */
export const describeLoneAlert = (name, { at, silent = false }) => ({
  id: LONE_ALERT_ID,
  at,
  silent,
  doseIds: [],
  title: t(`${name}.title`),
  body: t(`${name}.body`),
});
