import { createSlice, isAnyOf, type PayloadAction, type UnknownAction } from "@reduxjs/toolkit";

import { checklistDisabled, checklistEnabled, notesUpserted } from "@/store/actions";

export interface Toast {
  message: string;
  /** Dispatched when the user presses Undo. */
  undoAction?: UnknownAction;
}

const NO_TOAST = { current: null as Toast | null };

export const toastSlice = createSlice({
  name: "toast",
  initialState: NO_TOAST,
  reducers: {
    toastShown: (_state, { payload }: PayloadAction<Toast>) => ({ current: payload }),
    toastHidden: () => NO_TOAST,
  },
  // These actions replace lines that a pending `undoAction` can refer to.
  extraReducers: (builder) => builder.addMatcher(isAnyOf(checklistEnabled, checklistDisabled, notesUpserted), () => NO_TOAST),
});

export const { toastShown, toastHidden } = toastSlice.actions;
