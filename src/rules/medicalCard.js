import { parseNotes, readFields } from './fields';

export const BLOOD_TYPES = ['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-'];

export const cardToForm = ({ bloodType, allergies, conditions, notes }) => ({
  bloodType: bloodType ?? '',
  allergies: allergies ?? '',
  conditions: conditions ?? '',
  notes: notes ?? '',
});

export const readCardForm = values =>
  readFields({
    bloodType: { value: values.bloodType || null },
    allergies: parseNotes(values.allergies),
    conditions: parseNotes(values.conditions),
    notes: parseNotes(values.notes),
  });
