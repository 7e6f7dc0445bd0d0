// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});

/** The language is fixed at launch, so components need no subscription to it. */
export const t = i18n.t;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
