import { useLocales } from 'expo-localization';
import { LOCALES, type Locale } from '../../../server/src/shared/locales';
import { i18n } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';

/** The chosen language, or else the phone's. The staff view is in English. */
export function useAppliedLocale(): Locale {
  const [{ languageCode }] = useLocales();
  const phoneLocale = LOCALES.find((locale) => locale === languageCode) ?? 'en';
  const locale = useAppSelector(({ session, settings }) =>
    session.user?.role === 'staff' && settings.view === 'staff'
      ? 'en'
      : (settings.locale ?? phoneLocale),
  );
  // Not in an effect, because the children of this render call `t`. With bundled
  // resources the change is synchronous.
  if (i18n.language !== locale) void i18n.changeLanguage(locale);
  return locale;
}
