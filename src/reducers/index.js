import { appointmentSlice } from './AppointmentReducer';
import { contactSlice } from './ContactReducer';
import { emergencyNumberSlice } from './EmergencyNumberReducer';
import { jobSlice } from './JobReducer';
import { medicalCardSlice } from './MedicalCardReducer';
import { prescriptionSlice } from './PrescriptionReducer';
import { profileSlice } from './ProfileReducer';
import { regimenSlice } from './RegimenReducer';
import { reminderSlice } from './ReminderReducer';

export const listSlices = [
  appointmentSlice,
  contactSlice,
  emergencyNumberSlice,
  jobSlice,
  prescriptionSlice,
];

/** Each of these is stored as its own value, so a change writes only the slice that it touches. */
export const storedSlices = [
  medicalCardSlice,
  profileSlice,
  regimenSlice,
  reminderSlice,
  ...listSlices,
];
