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

  ABOUT: 'about',
};
