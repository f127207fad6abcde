/** Route names live here, so that pages never import the navigators. */
export const ROUTES = {
  WELCOME: 'welcome',
  FIRST_PROFILE: 'firstProfile',
  FIRST_REGION: 'firstRegion',

  TABS: 'tabs',
  TODAY: 'today',
  MEDICINES: 'medicines',
  APPOINTMENTS: 'appointments',
  CONTACTS: 'contacts',
  MORE: 'more',

  MEDICINE: 'medicine',
  MEDICINE_FORM: 'medicineForm',
  STOCK_FORM: 'stockForm',
  HISTORY: 'history',
  HISTORY_DAY: 'historyDay',
  CORRECTION: 'correction',

  CONTACT: 'contact',
  CONTACT_FORM: 'contactForm',
  JOBS: 'jobs',
  JOB: 'job',
  JOB_FORM: 'jobForm',
  PRESCRIPTIONS: 'prescriptions',
  PRESCRIPTION_FORM: 'prescriptionForm',

  MEDICAL_CARD: 'medicalCard',
  MEDICAL_CARD_SHOWN: 'medicalCardShown',
  MEDICAL_CARD_FORM: 'medicalCardForm',
  SOS: 'sos',
  EMERGENCY_NUMBER_FORM: 'emergencyNumberForm',

  SETTINGS: 'settings',
  APPEARANCE: 'appearance',
  ALERT_SETTINGS: 'alertSettings',
  PROFILE_FORM: 'profileForm',
  REGION_FORM: 'regionForm',
  ABOUT: 'about',

  APPOINTMENT: 'appointment',
  APPOINTMENT_FORM: 'appointmentForm',
  QUESTIONS_FORM: 'questionsForm',
  NOTES_FORM: 'notesForm',

  EXPORT: 'export',
  RESTORE_HELP: 'restoreHelp',
  ERASE: 'erase',
};
