import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionEnd } from './sessionSlice';

/** By package id, the requested wishlist state while its request is running. */
type PendingChoices = Record<string, boolean | undefined>;

export const wishlistSlice = createSlice({
  name: 'wishlist',
  initialState: {} as PendingChoices,
  reducers: {
    choiceMade(
      choices,
      { payload }: PayloadAction<{ packageId: string; shouldSave: boolean }>,
    ) {
      choices[payload.packageId] = payload.shouldSave;
    },
    choiceSettled(choices, { payload: packageId }: PayloadAction<string>) {
      delete choices[packageId];
    },
  },
  extraReducers: (builder) => builder.addMatcher(isSessionEnd, () => ({})),
});

export const { choiceMade, choiceSettled } = wishlistSlice.actions;
