import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const initialState: { pendingTokens: string[] } = { pendingTokens: [] };

/** The sessions that have ended on the phone, but not yet on the server. */
export const revocationsSlice = createSlice({
  name: 'revocations',
  initialState,
  reducers: {
    sessionRevoked(state, { payload }: PayloadAction<{ token: string }>) {
      state.pendingTokens = state.pendingTokens.filter(
        (token) => token !== payload.token,
      );
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      state.pendingTokens.push(payload.token);
    }),
});

export const { sessionRevoked } = revocationsSlice.actions;
