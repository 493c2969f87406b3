import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemePreference } from '../services/api/generatedApi';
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
    builder.addMatcher(isSessionEnd, (state) => {
      state.view = initialState.view;
    }),
});

export const { themeChanged, viewChanged } = settingsSlice.actions;
