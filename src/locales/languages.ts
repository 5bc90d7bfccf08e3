export const LANGUAGES = ['en', 'uk', 'pl', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  uk: 'Українська',
  pl: 'Polski',
  de: 'Deutsch',
};

/** The supported language for a code such as `pl`, or the default language. */
export function resolveLanguage(languageCode: string | undefined): Language {
  return LANGUAGES.find(language => language === languageCode) ?? DEFAULT_LANGUAGE;
}
