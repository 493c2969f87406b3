import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { serverResponded } from '../services/api/baseApi';

// A smaller change is network latency, and would make countdowns stutter.
const MIN_CORRECTION_MS = 1_000;

function correctOffset(state: { offsetMs: number }, offsetMs: number): void {
  if (Math.abs(offsetMs - state.offsetMs) >= MIN_CORRECTION_MS) {
    state.offsetMs = offsetMs;
  }
}

export const serverClockSlice = createSlice({
  name: 'serverClock',
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured: (state, { payload }: PayloadAction<number>) =>
      correctOffset(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(serverResponded, (state, { payload }) =>
      correctOffset(state, payload.clockOffsetMs ?? state.offsetMs),
    ),
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
