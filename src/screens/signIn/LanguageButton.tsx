import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLocale } from '../../i18n/localeContext';
import { localeChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/store';

/** Shows the other language's name, and switches to it. */
export function LanguageButton(): ReactNode {
  const dispatch = useAppDispatch();
  const otherLocale = useLocale() === 'en' ? 'hi' : 'en';
  return (
    <Button
      compact
      icon="language"
      variant="overlay"
      label={LANGUAGE_NAMES[otherLocale]}
      onPress={() => dispatch(localeChanged(otherLocale))}
    />
  );
}
