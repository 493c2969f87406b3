import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverResponded, serverUnreachable } from '../services/api/baseApi';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    isServerReachable: true,
    /** The socket of a session; false for a guest. */
    isSocketOpen: false,
  },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = payload.isOnline;
    },
    socketOpened(state) {
      state.isSocketOpen = true;
    },
    socketClosed(state) {
      state.isSocketOpen = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(serverResponded, (state) => {
        state.isServerReachable = true;
      })
      .addCase(serverUnreachable, (state) => {
        state.isServerReachable = false;
      }),
});

export const { networkChanged, socketOpened, socketClosed } =
  connectionSlice.actions;
