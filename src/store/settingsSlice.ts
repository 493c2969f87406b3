import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale } from '../../server/src/shared/locales';
import { api, type ThemePreference } from '../services/api/generatedApi';
import { isSessionEnd } from './sessionSlice';

interface SettingsState {
  theme: ThemePreference;
  /** The user chose `theme` on this phone, and the account does not have it yet. */
  isThemeUnsaved: boolean;
  /** Null follows the phone. It stays after sign-out, for the sign-in screen. */
  locale: Locale | null;
  /** Which tabs a staff member sees. */
  view: 'staff' | 'traveller';
}

const initialState: SettingsState = {
  theme: 'system',
  isThemeUnsaved: false,
  locale: null,
  view: 'staff',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
      state.isThemeUnsaved = true;
    },
    localeChanged(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
    },
    viewChanged(state, { payload }: PayloadAction<SettingsState['view']>) {
      state.view = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isSessionEnd, ({ locale }) => ({ ...initialState, locale }))
      .addMatcher(api.endpoints.signIn.matchFulfilled, (state, { payload }) => {
        // `system` is a new account's default, and must not undo a guest's choice.
        if (payload.user.theme === 'system' && state.isThemeUnsaved) return;
        state.theme = payload.user.theme;
        state.isThemeUnsaved = false;
      })
      .addMatcher(api.endpoints.signIn.matchFulfilled, (state, { payload }) => {
        // `en` is a new account's default, and must not override the phone's language.
        if (payload.user.locale !== 'en') state.locale ??= payload.user.locale;
      })
      .addMatcher(api.endpoints.getMe.matchFulfilled, (state, { payload }) => {
        if (!state.isThemeUnsaved) state.theme = payload.theme;
      })
      .addMatcher(
        api.endpoints.updateMe.matchFulfilled,
        (state, { payload }) => {
          if (payload.theme === state.theme) state.isThemeUnsaved = false;
        },
      ),
});

export const { localeChanged, themeChanged, viewChanged } =
  settingsSlice.actions;
