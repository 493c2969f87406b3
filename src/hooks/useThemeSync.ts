import { useEffect, useEffectEvent } from 'react';
import {
  useUpdateMeMutation,
  type ThemePreference,
} from '../services/api/generatedApi';
import { useAppSelector } from '../store/store';

/** Saves the phone's theme to the account, for the next sign-in on any phone. */
export function useThemeSync(): void {
  const theme = useAppSelector((state) => state.settings.theme);
  const accountTheme = useAppSelector((state) => state.session.user?.theme);
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const [updateMe] = useUpdateMeMutation();

  // If `accountTheme` triggered the effect, two phones would overwrite each other forever.
  const saveTheme = useEffectEvent((newTheme: ThemePreference) => {
    if (newTheme !== accountTheme)
      void updateMe({ userChanges: { theme: newTheme } });
  });
  useEffect(() => {
    if (isSocketOpen) saveTheme(theme);
  }, [isSocketOpen, theme]);
}
