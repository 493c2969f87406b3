import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { api, type ThemePreference } from '../services/api/generatedApi';
import { isSessionEnd } from './sessionSlice';

interface SettingsState {
  theme: ThemePreference;
  /** Which tabs a staff member sees. */
  view: 'staff' | 'traveller';
}

const initialState: SettingsState = { theme: 'system', view: 'staff' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    viewChanged(state, { payload }: PayloadAction<SettingsState['view']>) {
      state.view = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(isSessionEnd, (state) => {
        state.view = initialState.view;
      })
      .addMatcher(api.endpoints.signIn.matchFulfilled, (state, { payload }) => {
        // `system` is a new account's default, and must not undo a guest's choice.
        if (payload.user.theme !== 'system') state.theme = payload.user.theme;
      }),
});

export const { themeChanged, viewChanged } = settingsSlice.actions;
