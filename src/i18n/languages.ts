export const LANGUAGES = ['sr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Plain `sr` would format in Cyrillic. */
export const LANGUAGE_LOCALES: Record<Language, string> = { sr: 'sr-Latn', en: 'en' };

const SERBIAN_READER_CODES = ['sr', 'hr', 'bs', 'cnr', 'mk'];

export function getLanguageForDevice(languageCode: string | null): Language {
  return languageCode && SERBIAN_READER_CODES.includes(languageCode) ? 'sr' : 'en';
}
