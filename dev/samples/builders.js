import { appointmentToForm, readAppointmentForm } from '../../src/rules/appointmentForm';
import { NO_DETAILS, filesOf } from '../../src/rules/appointments';
import { contactToForm, readContactForm } from '../../src/rules/contacts';
import { MINUTE, dateOf, datesBetween, instantOf, timestampOf } from '../../src/rules/dates';
import { planDay } from '../../src/rules/days';
import { jobToForm, readJobForm } from '../../src/rules/jobs';
import { applyMark } from '../../src/rules/marking';
import { createMedicine } from '../../src/rules/medicines';
import { newRequest } from '../../src/rules/prescriptions';
import { STATUS } from '../../src/rules/schedules';
import { newId } from '../../src/utilities/newId';
import { draftOf } from '../../test/support/medicines';

/** A medicine as if these form values had been saved at the start of `startDate`. */
export const medicineSince = (startDate, values) =>
  createMedicine(draftOf({ startDate, ...values }), {
    newId,
    now: instantOf({ date: startDate, time: '00:00' }),
  });

/** Every dose from `from` until an hour ago: most taken, a few skipped, a few left unmarked. */
export const livedDoses = (medicines, from, now) =>
  datesBetween(from, dateOf(now))
    .flatMap(date => planDay(medicines, date))
    .map((dose, index) => {
      if (instantOf(dose) > now - 60 * MINUTE || index % 53 === 52) return dose;
      const medicine = medicines.find(({ id }) => id === dose.medicineId);
      return applyMark(medicine, dose, {
        status: index % 37 === 36 ? STATUS.SKIPPED : STATUS.TAKEN,
        actedAt: timestampOf(instantOf(dose) + (index % 20) * MINUTE),
      }).dose;
    });

/** Splits form values into the list of appointments and their details by id. */
export const appointmentsOf = forms => {
  const saved = forms.map(({ asks = [], ...values }) => {
    const questions = asks.map(text => ({ id: newId(), text, asked: false }));
    const form = { ...appointmentToForm(null, { ...NO_DETAILS, questions }), ...values };
    return { ...readAppointmentForm(form).value, id: newId(), calendarEventId: null };
  });
  return {
    appointments: saved.map(({ notes, questions, attachments, ...fields }) => ({
      ...fields,
      files: filesOf(attachments),
    })),
    details: Object.fromEntries(
      saved.map(({ id, notes, questions, attachments }) => [id, { notes, questions, attachments }])
    ),
  };
};

export const contactOf = values => ({
  ...readContactForm({ ...contactToForm(), ...values }, { region: 'ES' }).value,
  id: newId(),
});

export const jobOf = (values, now) => ({
  ...readJobForm({ ...jobToForm(undefined, 'ES'), ...values }, 'ES').value,
  id: newId(),
  createdAt: timestampOf(now),
});

export const requestOf = (medicine, date, status) => ({
  ...newRequest(medicine.id, date),
  id: newId(),
  status,
  pharmacy: 'Farmacia de la Plaza',
  updatedAt: timestampOf(date),
});

export const sampleProfile = now => ({
  id: newId(),
  fullName: 'Carmen Ortega Ruiz',
  birthDate: '1946-03-12',
  region: 'ES',
  acceptedDisclaimerAt: timestampOf(now),
});
