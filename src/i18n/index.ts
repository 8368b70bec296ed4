// Hermes has no Intl.PluralRules; without it i18next picks the wrong Serbian plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';
import { sr } from './locales/sr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, sr: { translation: sr } },
  // React renders strings as text, and a food name may contain any character.
  interpolation: { escapeValue: false },
});
