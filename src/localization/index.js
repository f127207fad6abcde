import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as namespaces from './strings';

const i18n = createInstance();

// Text is escaped where it becomes HTML or a URL, never here.
i18n.use(initReactI18next).init({
  lng: 'es',
  resources: { es: { ...namespaces } },
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For text built outside a component. Components use `useTranslation`. */
export const stringsOf = namespace => i18n.getFixedT('es', namespace);
