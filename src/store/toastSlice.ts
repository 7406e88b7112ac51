import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { AppliedChange } from '../domain/records/recordChange';

type ToastContent = {
  message: string;
  isError?: boolean;
  /** Adds an Undo button that reverts these changes. */
  undoableChanges?: AppliedChange[];
};

export type Toast = ToastContent & { id: string };

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    toastShown: {
      prepare: (content: ToastContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_toast, action: PayloadAction<Toast>) => action.payload,
    },
    toastDismissed: () => null,
    errorToastDismissed: toast => (toast?.isError ? null : toast),
  },
});

export const { toastShown, toastDismissed, errorToastDismissed } = toastSlice.actions;
