import { stringsOf } from '../localization';
import { formatDate } from '../localization/dateText';
import { describePlan, formatMedicineName } from '../localization/medicineText';
import { joinFacts } from '../localization/words';
import { shownPhone } from '../rules/contacts';
import { dateOf } from '../rules/dates';
import { html } from './html';
import { printedEntry, printedPage, printedPerson } from './printedPage';

const t = stringsOf('medicalCard');

export const describeBirth = ({ birthDate }) =>
  birthDate && t('birthDate', { date: formatDate(birthDate) });

const entriesOf = text => (text ? [{ title: text }] : []);

/**
 * The Ficha in words, for the screen, the PDF and plain text alike. An empty section reads
 * "Sin anotar": "Ninguna" would tell a paramedic that there are no allergies.
 */
export const describeCard = ({ card, profile, medicines, contacts, today }) => {
  const sections = {
    allergies: entriesOf(card.allergies),
    bloodType: entriesOf(card.bloodType && t(`bloodTypes.${card.bloodType}`)),
    conditions: entriesOf(card.conditions),
    contacts: contacts.map(contact => ({
      id: contact.id,
      title: contact.name,
      lines: [shownPhone(contact)],
    })),
    medicines: medicines.map(medicine => ({
      id: medicine.id,
      title: formatMedicineName(medicine),
      lines: describePlan(medicine, today),
    })),
    ...(card.notes && { notes: entriesOf(card.notes) }),
  };

  return {
    name: profile.fullName,
    lines: [describeBirth(profile)].filter(Boolean),
    sections: Object.entries(sections).map(([name, entries]) => ({
      name,
      title: t(`sections.${name}`),
      entries: entries.length > 0 ? entries : entriesOf(t('notEntered')),
    })),
    footer: [
      card.updatedAt && t('updatedOn', { date: formatDate(dateOf(card.updatedAt)) }),
      t('footer', { date: formatDate(today) }),
    ]
      .filter(Boolean)
      .join(' '),
  };
};

export const cardAsHtml = card =>
  printedPage({
    title: t('title'),
    body: [
      printedPerson(card),
      card.sections.map(
        ({ name, title, entries }) =>
          html`<section class="${name}">
            <h2>${title}</h2>
            ${entries.map(printedEntry)}
          </section>`
      ),
    ],
    footer: card.footer,
  });

const entryAsText = ({ title, lines = [] }) => joinFacts([title, ...lines]);

export const cardAsText = ({ name, lines, sections, footer }) =>
  [
    [t('title').toUpperCase(), name, ...lines],
    ...sections.map(({ title, entries }) => [title.toUpperCase(), ...entries.map(entryAsText)]),
    [footer],
  ]
    .map(paragraph => paragraph.join('\n'))
    .join('\n\n');
