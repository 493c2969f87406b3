import type { ReactNode } from 'react';
import { LOCALES } from '../../../server/src/shared/locales';
import { t } from '../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useLocale } from '../../i18n/localeContext';
import { localeChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/store';
import { OptionTiles } from './OptionTiles';

export function LanguagePicker(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedLocale = useLocale();
  return (
    <OptionTiles
      label={t('account.language')}
      options={LOCALES.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
      }))}
      selectedValue={selectedLocale}
      onSelect={(locale) => dispatch(localeChanged(locale))}
    />
  );
}
