import { CorrectionPage } from '../pages/doses/CorrectionPage';
import { FirstProfilePage } from '../pages/firstRun/FirstProfilePage';
import { FirstRegionPage } from '../pages/firstRun/FirstRegionPage';
import { WelcomePage } from '../pages/firstRun/WelcomePage';
import { HistoryDayPage } from '../pages/history/HistoryDayPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { MedicineFormPage } from '../pages/medicineForm/MedicineFormPage';
import { MedicinePage } from '../pages/medicines/MedicinePage';
import { StockFormPage } from '../pages/medicines/StockFormPage';
import { AboutPage } from '../pages/settings/AboutPage';
import { ROUTES } from '../routes';
import { Tabs } from './Tabs';

/** In each list, the first page is the one that opens. */
export const FIRST_RUN_PAGES = {
  [ROUTES.WELCOME]: WelcomePage,
  [ROUTES.FIRST_PROFILE]: FirstProfilePage,
  [ROUTES.FIRST_REGION]: FirstRegionPage,
};

export const MAIN_PAGES = {
  [ROUTES.TABS]: Tabs,
  [ROUTES.MEDICINE]: MedicinePage,
  [ROUTES.MEDICINE_FORM]: MedicineFormPage,
  [ROUTES.STOCK_FORM]: StockFormPage,
  [ROUTES.HISTORY]: HistoryPage,
  [ROUTES.HISTORY_DAY]: HistoryDayPage,
  [ROUTES.CORRECTION]: CorrectionPage,
  [ROUTES.ABOUT]: AboutPage,
};
