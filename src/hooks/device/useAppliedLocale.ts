import { useLocales } from 'expo-localization';
import { LOCALES, type Locale } from '../../../server/src/shared/locales';
import { i18n } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';

/** The chosen language, or else the phone's. */
export function usePreferredLocale(): Locale {
  const [{ languageCode }] = useLocales();
  const phoneLocale = LOCALES.find((locale) => locale === languageCode) ?? 'en';
  return useAppSelector(({ settings }) => settings.locale) ?? phoneLocale;
}

/** Applies the preferred language to `t`. The staff view is in English. */
export function useAppliedLocale(): Locale {
  const preferredLocale = usePreferredLocale();
  const isStaffView = useAppSelector(
    ({ session, settings }) =>
      session.user?.role === 'staff' && settings.view === 'staff',
  );
  const locale = isStaffView ? 'en' : preferredLocale;
  // Not in an effect, because the children of this render call `t`. With bundled
  // resources the change is synchronous.
  if (i18n.language !== locale) void i18n.changeLanguage(locale);
  return locale;
}
