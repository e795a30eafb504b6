import { LANGUAGES } from '@askaround/common/languages';
import { getLocales } from 'expo-localization';
import once from 'lodash/once';

/** The first of the device's languages that the app supports, or else the default language. */
export const getDeviceLanguage = once(
  () =>
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0],
);
