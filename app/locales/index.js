import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES } from '../../rules/accounts';
import { PROBLEMS } from '../../rules/problems';
import * as en from './en';
import * as es from './es';

i18next.use(initReactI18next).init({
  resources: { en: { ...en, problems: PROBLEMS }, es: { ...es } },
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: LOCALES,
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text.
  interpolation: { escapeValue: false },
});

export default i18next;
