import { emptyMedicineForm } from '../../src/rules/medicineForm/formValues';
import { readMedicineForm } from '../../src/rules/medicineForm/readMedicineForm';
import { createMedicine } from '../../src/rules/medicines';
import { newId } from '../../src/utilities/newId';

/** A filled-in medicine form: one pill of ten, daily at 08:00, unless `values` says otherwise. */
export const formOf = values => ({
  ...emptyMedicineForm('2027-01-11'),
  name: 'Metformina',
  amount: '1',
  remainingDoses: '10',
  days: 'daily',
  times: ['08:00'],
  ...values,
});

export const draftOf = values => {
  const { value, errors } = readMedicineForm(formOf(values));
  if (errors) throw new Error(`The form has errors: ${JSON.stringify(errors)}`);
  return value;
};

/** A saved medicine. By default it was added long ago, so only its start date limits it. */
export const medicineOf = (values, addedAt = '2020-01-01T00:00') =>
  createMedicine(draftOf(values), { newId, now: new Date(addedAt).getTime() });
