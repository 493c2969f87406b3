import { useEffect, useRef } from 'react';
import { useUpdateMeMutation } from '../../services/api/generatedApi';
import { useAppSelector, useAppStore } from '../../store/store';

/** Saves a theme that the user chose on this phone to the account. */
export function useThemeSync(): void {
  const store = useAppStore();
  const unsavedTheme = useAppSelector(({ settings }) =>
    settings.isThemeUnsaved ? settings.theme : undefined,
  );
  const isSocketOpen = useAppSelector((state) => state.connection.isSocketOpen);
  const [updateMe] = useUpdateMeMutation();
  const lastSave = useRef(Promise.resolve());

  useEffect(() => {
    if (!isSocketOpen || !unsavedTheme) return;
    // Concurrent requests could reach the server out of order.
    lastSave.current = lastSave.current.then(async () => {
      const { theme, isThemeUnsaved } = store.getState().settings;
      if (isThemeUnsaved) await updateMe({ userChanges: { theme } });
    });
  }, [isSocketOpen, unsavedTheme, store, updateMe]);
}
