import { createSlice } from '@reduxjs/toolkit';
import { serverResponded } from '../services/api/baseApi';

// A smaller change is network latency, and would make countdowns stutter.
const MIN_CORRECTION_MS = 1_000;

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(serverResponded, (state, { payload }) => {
      const { clockOffsetMs = state.offsetMs } = payload;
      if (Math.abs(clockOffsetMs - state.offsetMs) >= MIN_CORRECTION_MS) {
        state.offsetMs = clockOffsetMs;
      }
    }),
});
