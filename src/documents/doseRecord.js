import { stringsOf } from '../localization';
import { formatMonthName } from '../localization/dateText';
import { describeCounts } from '../localization/doseText';
import { formatMedicineName } from '../localization/medicineText';
import { formatList } from '../localization/words';
import { dateOf, dayOfMonth, monthOf } from '../rules/dates';
import { countByStatus } from '../rules/history';
import { groupsOf, unique } from '../rules/lists';
import { STATUS } from '../rules/schedules';
import { html } from './html';

const t = stringsOf('report');

/** An as-needed dose can be written down a day late, so it goes by when it was taken. */
const dateOfDose = ({ asNeeded, actedAt, date }) => (asNeeded ? dateOf(actedAt) : date);

/** "3 y 9 de diciembre; 2 de enero" */
const describeDates = doses =>
  groupsOf(unique(doses.map(dateOfDose)), monthOf)
    .map(dates =>
      t('daysOfMonth', {
        days: formatList(dates.map(dayOfMonth)),
        month: formatMonthName(dates[0]),
      })
    )
    .join('; ');

/** The doses whose dates a doctor would ask about. */
const DATED = {
  skipped: ({ status }) => status === STATUS.SKIPPED,
  unmarked: ({ status }) => status === STATUS.PENDING,
  asNeeded: ({ asNeeded }) => asNeeded,
};

const entry = (name, doses) => {
  const lines = Object.entries(DATED)
    .filter(([, test]) => doses.some(test))
    .map(([kind, test]) => t(`dates.${kind}`, { dates: describeDates(doses.filter(test)) }));
  return html`<div class="entry">
    <b>${formatMedicineName({ name, strength: doses[0].strength })}</b>
    ${[describeCounts(countByStatus(doses)), ...lines].map(line => html`<p>${line}</p>`)}
  </div>`;
};

/** What was taken, skipped and left unmarked. Each strength of a medicine is counted apart. */
export const doseRecord = (medicines, doses) =>
  medicines.flatMap(({ id, name }) => {
    const own = doses.filter(({ medicineId }) => medicineId === id);
    return groupsOf(own, ({ strength }) => strength).map(group => entry(name, group));
  });
