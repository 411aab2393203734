import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import { documentsLoaded } from "@/store/actions";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(documentsLoaded, (_state, { payload }) => payload.documents.settings.data),
});

export const { settingsChanged } = settingsSlice.actions;
