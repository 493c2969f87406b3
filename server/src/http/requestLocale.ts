import type { Request } from 'express';
import { LOCALES, type Locale } from '../shared/locales.ts';

export function getRequestLocale(request: Request): Locale {
  return (request.acceptsLanguages(...LOCALES) || 'en') as Locale;
}
