// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { LANGUAGES } from '@askaround/common/languages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '../constants/wording/en';
import * as fr from '../constants/wording/fr';
import { getDeviceLanguage } from './deviceLanguage';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  fallbackLng: LANGUAGES[0],
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  // React already shows values as plain text.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No wording for ${key}`),
});
