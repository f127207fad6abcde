import { AppointmentFormPage } from '../pages/appointments/AppointmentFormPage';
import { AppointmentPage } from '../pages/appointments/AppointmentPage';
import { NotesFormPage } from '../pages/appointments/NotesFormPage';
import { QuestionsFormPage } from '../pages/appointments/QuestionsFormPage';
import { ErasePage } from '../pages/backup/ErasePage';
import { ExportPage } from '../pages/backup/ExportPage';
import { RestoreHelpPage } from '../pages/backup/RestoreHelpPage';
import { ContactFormPage } from '../pages/contacts/ContactFormPage';
import { ContactPage } from '../pages/contacts/ContactPage';
import { CorrectionPage } from '../pages/doses/CorrectionPage';
import { FirstProfilePage } from '../pages/firstRun/FirstProfilePage';
import { FirstRegionPage } from '../pages/firstRun/FirstRegionPage';
import { WelcomePage } from '../pages/firstRun/WelcomePage';
import { HistoryDayPage } from '../pages/history/HistoryDayPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { JobFormPage } from '../pages/jobs/JobFormPage';
import { JobPage } from '../pages/jobs/JobPage';
import { JobsPage } from '../pages/jobs/JobsPage';
import { MedicalCardFormPage } from '../pages/medicalCard/MedicalCardFormPage';
import { MedicalCardPage } from '../pages/medicalCard/MedicalCardPage';
import { ShownCardPage } from '../pages/medicalCard/ShownCardPage';
import { MedicineFormPage } from '../pages/medicineForm/MedicineFormPage';
import { MedicinePage } from '../pages/medicines/MedicinePage';
import { StockFormPage } from '../pages/medicines/StockFormPage';
import { PrescriptionFormPage } from '../pages/prescriptions/PrescriptionFormPage';
import { PrescriptionsPage } from '../pages/prescriptions/PrescriptionsPage';
import { AboutPage } from '../pages/settings/AboutPage';
import { AlertSettingsPage } from '../pages/settings/AlertSettingsPage';
import { AppearancePage } from '../pages/settings/AppearancePage';
import { ProfileFormPage } from '../pages/settings/ProfileFormPage';
import { RegionFormPage } from '../pages/settings/RegionFormPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { EmergencyNumberFormPage } from '../pages/sos/EmergencyNumberFormPage';
import { SosPage } from '../pages/sos/SosPage';
import { ROUTES } from '../routes';
import { Tabs } from './Tabs';

/** In each list, the first page is the one that opens. */
export const FIRST_RUN_PAGES = {
  [ROUTES.WELCOME]: WelcomePage,
  [ROUTES.FIRST_PROFILE]: FirstProfilePage,
  [ROUTES.FIRST_REGION]: FirstRegionPage,
  [ROUTES.RESTORE_HELP]: RestoreHelpPage,
};

export const MAIN_PAGES = {
  [ROUTES.TABS]: Tabs,
  [ROUTES.MEDICINE]: MedicinePage,
  [ROUTES.MEDICINE_FORM]: MedicineFormPage,
  [ROUTES.STOCK_FORM]: StockFormPage,
  [ROUTES.HISTORY]: HistoryPage,
  [ROUTES.HISTORY_DAY]: HistoryDayPage,
  [ROUTES.CORRECTION]: CorrectionPage,
  [ROUTES.CONTACT]: ContactPage,
  [ROUTES.CONTACT_FORM]: ContactFormPage,
  [ROUTES.JOBS]: JobsPage,
  [ROUTES.JOB]: JobPage,
  [ROUTES.JOB_FORM]: JobFormPage,
  [ROUTES.PRESCRIPTIONS]: PrescriptionsPage,
  [ROUTES.PRESCRIPTION_FORM]: PrescriptionFormPage,
  [ROUTES.MEDICAL_CARD]: MedicalCardPage,
  [ROUTES.MEDICAL_CARD_SHOWN]: ShownCardPage,
  [ROUTES.MEDICAL_CARD_FORM]: MedicalCardFormPage,
  [ROUTES.SOS]: SosPage,
  [ROUTES.EMERGENCY_NUMBER_FORM]: EmergencyNumberFormPage,
  [ROUTES.SETTINGS]: SettingsPage,
  [ROUTES.APPEARANCE]: AppearancePage,
  [ROUTES.ALERT_SETTINGS]: AlertSettingsPage,
  [ROUTES.PROFILE_FORM]: ProfileFormPage,
  [ROUTES.REGION_FORM]: RegionFormPage,
  [ROUTES.ABOUT]: AboutPage,
  [ROUTES.APPOINTMENT]: AppointmentPage,
  [ROUTES.APPOINTMENT_FORM]: AppointmentFormPage,
  [ROUTES.QUESTIONS_FORM]: QuestionsFormPage,
  [ROUTES.NOTES_FORM]: NotesFormPage,
  [ROUTES.EXPORT]: ExportPage,
  [ROUTES.RESTORE_HELP]: RestoreHelpPage,
  [ROUTES.ERASE]: ErasePage,
};
