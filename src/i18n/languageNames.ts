import type { Locale } from '../../server/src/shared/locales';

/** Each in its own language, so that a reader of only that language finds it. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  hi: 'हिंदी',
};
