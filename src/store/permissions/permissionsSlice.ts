import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PermissionStatus } from "@/services/PermissionService";

interface PermissionsState {
  notificationStatus: PermissionStatus;
  hasExactAlarmAccess: boolean;
  /** True once the system prompt was shown in this process. */
  hasRequestedNotifications: boolean;
}

/** Both permissions count as granted until they are read, so that no warning flashes at start. */
const initialState: PermissionsState = {
  notificationStatus: "granted",
  hasExactAlarmAccess: true,
  hasRequestedNotifications: false,
};

export const permissionsSlice = createSlice({
  name: "permissions",
  initialState,
  reducers: {
    permissionsChanged(state, { payload }: PayloadAction<Partial<PermissionsState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { permissionsChanged } = permissionsSlice.actions;
