import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
}

const initialState: { message: ToastMessage | null } = { message: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<ToastMessage>) => ({
      message: payload,
    }),
    toastHidden: () => initialState,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
