import { formatBareAmount, formatUnit } from '../localization/amountText';
import { formatTime, formatWeekday } from '../localization/dateText';
import { joinFacts } from '../localization/words';
import { addDays, datesBetween, dayOfMonth, weekdayOf } from '../rules/dates';
import { byId, groupsOf, sortBy } from '../rules/lists';
import { dosesOn } from '../rules/schedules';
import { html } from './html';

const dayHeading = date =>
  html`<th>${formatWeekday(weekdayOf(date)).slice(0, 3)}<span>${dayOfMonth(date)}</span></th>`;

const amountCell = dose => html`<td>${dose ? formatBareAmount(dose.amount, dose.form) : '—'}</td>`;

const medicineRow = ({ name, strength, form }, doses, dates) =>
  html`<tr>
    <th>${name}<span>${joinFacts([strength, formatUnit(form)])}</span></th>
    ${dates.map(date => amountCell(doses.find(dose => dose.date === date)))}
  </tr>`;

/** For filling a pillbox: one table for each time of day, over the seven days from today. */
export const weekGrid = (medicines, today) => {
  const dates = datesBetween(today, addDays(today, 6));
  const doses = medicines.flatMap(medicine => dates.flatMap(date => dosesOn(medicine, date)));
  const medicinesById = byId(medicines);
  const timeOfDose = ({ time }) => time;

  return groupsOf(sortBy(doses, timeOfDose), timeOfDose).map(ofTime => {
    const rows = groupsOf(ofTime, ({ medicineId }) => medicineId).map(own =>
      medicineRow(medicinesById[own[0].medicineId], own, dates)
    );
    return html`<table class="week entry">
      <thead>
        <tr>
          <th>${formatTime(ofTime[0].time)}</th>
          ${dates.map(dayHeading)}
        </tr>
      </thead>
      ${rows}
    </table>`;
  });
};
