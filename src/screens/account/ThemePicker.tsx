import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { themeChanged } from '../../store/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { OptionTiles } from './OptionTiles';

const THEMES = [
  {
    value: 'system',
    labelKey: 'account.themeSystem',
    icon: 'phone-portrait-outline',
  },
  { value: 'light', labelKey: 'account.themeLight', icon: 'sunny-outline' },
  { value: 'dark', labelKey: 'account.themeDark', icon: 'moon-outline' },
] as const;

export function ThemePicker(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector((state) => state.settings.theme);
  return (
    <OptionTiles
      label={t('account.theme')}
      options={THEMES.map(({ value, labelKey, icon }) => ({
        value,
        icon,
        label: t(labelKey),
        accessibilityLabel: t('account.themeOption', { label: t(labelKey) }),
      }))}
      selectedValue={selectedTheme}
      onSelect={(theme) => dispatch(themeChanged(theme))}
    />
  );
}
