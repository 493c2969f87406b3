import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { permissionRejected, sessionRejected } from '../services/api/baseApi';
import { api, type User } from '../services/api/generatedApi';

interface SessionState {
  token: string | null;
  user: User | null;
  /** The user chose "Browse first". */
  isBrowsing: boolean;
  /** The server ended the last session; the user did not sign out. */
  hasExpired: boolean;
  /** With `hasExpired`: the session ended because its account was erased. */
  isErased: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  isBrowsing: false,
  hasExpired: false,
  isErased: false,
};

export const signedOut = createAction<{ token: string }>('session/signedOut');

const isUserResponse = isAnyOf(
  api.endpoints.getMe.matchFulfilled,
  api.endpoints.updateMe.matchFulfilled,
  api.endpoints.requestDeletion.matchFulfilled,
  api.endpoints.withdrawDeletion.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    browsingStarted: () => ({ ...initialState, isBrowsing: true }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionRejected, (_state, { payload }) => ({
        ...initialState,
        ...payload,
        hasExpired: true,
      }))
      .addCase(permissionRejected, (state) => {
        if (state.user) state.user.isManager = false;
      })
      .addMatcher(
        api.endpoints.signIn.matchFulfilled,
        (_state, { payload }) => ({
          ...initialState,
          token: payload.token,
          user: payload.user,
        }),
      )
      .addMatcher(isUserResponse, (state, { payload }) => {
        if (state.user?.id === payload.id) state.user = payload;
      }),
});

export const { browsingStarted } = sessionSlice.actions;

export const isSessionEnd = isAnyOf(signedOut, sessionRejected);
