import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import type { Language } from '@/i18n/languages';

const FORMATTERS: Record<Language, Formatter> = {
  sr: createFormatter('sr'),
  en: createFormatter('en'),
};

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'sr' ? 'sr' : 'en';
}

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
