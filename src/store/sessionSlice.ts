import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { sessionRejected } from '../services/api/baseApi';
import { api, type User } from '../services/api/generatedApi';

interface SessionState {
  token: string | null;
  user: User | null;
  /** The user chose "Browse first". */
  isBrowsing: boolean;
  /** The server ended the last session; the user did not sign out. */
  hasExpired: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  isBrowsing: false,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    browsingStarted: () => ({ ...initialState, isBrowsing: true }),
    signedOut: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionRejected, () => ({ ...initialState, hasExpired: true }))
      .addMatcher(
        api.endpoints.signIn.matchFulfilled,
        (_state, { payload }) => ({
          ...initialState,
          token: payload.token,
          user: payload.user,
        }),
      )
      .addMatcher(api.endpoints.getMe.matchFulfilled, (state, { payload }) => {
        if (state.user?.id === payload.id) state.user = payload;
      }),
});

export const { browsingStarted, signedOut } = sessionSlice.actions;

export const isSessionEnd = isAnyOf(signedOut, sessionRejected);
