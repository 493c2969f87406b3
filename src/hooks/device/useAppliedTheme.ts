import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useAppSelector } from '../../store/store';
import { themes, type Theme } from '../../theme/theme';

/** Resolves the theme setting, and applies it to the system's own views too. */
export function useAppliedTheme(): Theme {
  const preference = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useLayoutEffect(() => {
    Appearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);
  useLayoutEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}
