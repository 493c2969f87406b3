// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import {
  selectTranslations,
  type Locale,
} from '../../server/src/shared/locales';
import * as features from './resources';

export const i18n = createInstance();

const resources = {
  en: { translation: selectTranslations(features, 'en') },
  hi: { translation: selectTranslations(features, 'hi') },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

void i18n.init({
  resources,
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Call it while rendering or handling an event: a module's constant would keep its language. */
export const t = i18n.t;

export function getLocale(): Locale {
  return i18n.language as Locale;
}
