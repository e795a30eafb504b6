// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

// Getters, so that only the language in use is evaluated.
const WORDING_GETTERS = {
  en: () => require('../constants/wording/en'),
  fr: () => require('../constants/wording/fr'),
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  // React already shows values as plain text.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) => console.error(`No wording for ${key}`),
});

export function setLanguage(language) {
  if (language === i18n.language) return;
  const wording = WORDING_GETTERS[language]();
  const [deep, overwrite] = [false, true];
  i18n.addResourceBundle(language, 'translation', wording, deep, overwrite, { skipCopy: true });
  i18n.changeLanguage(language);
}
