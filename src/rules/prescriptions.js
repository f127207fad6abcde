import { parseName, parseNotes, readFields, required } from './fields';

export const REQUEST_STATUSES = ['pendiente', 'solicitada', 'lista', 'recogida', 'rechazada'];

/** The form's choice for a medicine that is not in the app, and is typed instead. */
export const OTHER_MEDICINE = 'other';

export const isOpenRequest = ({ status }) => !['recogida', 'rechazada'].includes(status);

export const isCollected = request => request?.status === 'recogida';

export const newRequest = (medicineId, today) => ({
  medicineId,
  medicineText: null,
  requestedOn: today,
  status: 'pendiente',
  pharmacy: null,
  notes: null,
});

export const requestToForm = request => ({
  medicineId: request.medicineText ? OTHER_MEDICINE : request.medicineId,
  medicineText: request.medicineText ?? '',
  requestedOn: request.requestedOn,
  status: request.status,
  pharmacy: request.pharmacy ?? '',
  notes: request.notes ?? '',
});

export const readRequestForm = values => {
  const isTyped = values.medicineId === OTHER_MEDICINE;
  const none = { value: null };
  return readFields({
    medicineId: isTyped ? none : required({ value: values.medicineId }, 'choice_missing'),
    medicineText: isTyped
      ? required(parseName(values.medicineText), 'medicine_name_missing')
      : none,
    requestedOn: { value: values.requestedOn },
    status: { value: values.status },
    pharmacy: parseName(values.pharmacy),
    notes: parseNotes(values.notes),
  });
};
