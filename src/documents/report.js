import { stringsOf } from '../localization';
import { formatDate } from '../localization/dateText';
import { describePlan, describeStop, formatMedicineName } from '../localization/medicineText';
import { hasEnded } from '../rules/schedules';
import { doseRecord } from './doseRecord';
import { html } from './html';
import { describeBirth } from './medicalCard';
import { printedEntry, printedPage, printedPerson } from './printedPage';
import { weekGrid } from './weekGrid';

const t = stringsOf('report');

const section = (title, content) =>
  html`<h2>${title}</h2>
    ${content.length > 0 ? content : html`<p>${t('nothing')}</p>`}`;

/** Paused medicines and those about to start are listed too, each saying so. */
const medicineList = (medicines, today) =>
  medicines
    .filter(medicine => medicine.deletedAt === null && !hasEnded(medicine, today))
    .map(medicine =>
      printedEntry({
        title: formatMedicineName(medicine),
        lines: [describeStop(medicine, today), ...describePlan(medicine, today), medicine.notes],
      })
    );

export const reportAsHtml = ({
  profile,
  allergies,
  medicines,
  doses,
  questions,
  dayCount,
  today,
}) =>
  printedPage({
    title: t('title'),
    body: [
      printedPerson({
        name: profile.fullName,
        lines: [
          describeBirth(profile),
          t('madeOn', { date: formatDate(today) }),
          t('ownData'),
        ].filter(Boolean),
      }),
      section(
        t('medicalCard:sections.allergies'),
        allergies ? [printedEntry({ title: allergies })] : []
      ),
      section(t('medicines'), medicineList(medicines, today)),
      questions.length > 0 &&
        section(
          t('questions'),
          questions.map(({ text }) => printedEntry({ title: text }))
        ),
      section(t('record', { count: dayCount }), doseRecord(medicines, doses)),
      section(t('week'), weekGrid(medicines, today)),
    ],
    footer: t('footer'),
  });
