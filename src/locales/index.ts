// Hermes has no Intl.PluralRules, and i18next needs it from its first call.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES, resolveLanguage } from './languages';
import { resources } from './resources';

export { type Language, LANGUAGE_NAMES, LANGUAGES } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export function getDeviceLanguage(): Language {
  return resolveLanguage(findBestLanguageTag(LANGUAGES)?.languageTag);
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "Käse & Öl".
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
