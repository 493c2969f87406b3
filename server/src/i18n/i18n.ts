import { mapValues } from 'es-toolkit';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';
import { selectTranslations, type Locale } from '../shared/locales.ts';
import * as features from './resources/index.ts';

const i18n = createInstance();

const resources = {
  en: { translation: selectTranslations(features, 'en') },
  hi: { translation: selectTranslations(features, 'hi') },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

// Templates escape what they print, and JSON needs no escaping.
void i18n.init({
  resources,
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * `renderText` calls a function with the reader's locale. A string is for staff, and stays
 * in English.
 */
export type LocalizedText = string | ((t: TFunction, locale: Locale) => string);

export function getTranslator(locale: Locale): TFunction {
  return i18n.getFixedT(locale);
}

export function renderText(text: LocalizedText, locale: Locale): string {
  return typeof text === 'string' ? text : text(getTranslator(locale), locale);
}

/** For a zod message, which has to be a string. `resolveMessage` reverses it. */
export function toMessageKey(
  key: ParseKeys,
  parameters: Record<string, number | bigint> = {},
): string {
  return `${key}?${new URLSearchParams(mapValues(parameters, String)).toString()}`;
}

export function resolveMessage(message: string): LocalizedText {
  const [key = '', query] = message.split('?');
  if (query === undefined || !i18n.exists(key)) return message;
  const parameters = Object.fromEntries(new URLSearchParams(query));
  return (t) => t(key as ParseKeys, { replace: parameters });
}
