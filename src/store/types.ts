import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";

import type { DeviceServices } from "@/services/DeviceServices";

import type { RootState } from "./rootReducer";

export type { RootState };

/** Writes the state to storage, the scheduler and the widgets, and applies native events to it. No method rejects. */
export interface Effects {
  /** Saves and synchronises pending changes now. Resolves to false when a document could not be written. */
  flushChanges(): Promise<boolean>;
  processEventQueue(): Promise<void>;
  /** Replaces the scheduler's entries with the active reminders. */
  rescheduleReminders(): Promise<void>;
}

export interface ThunkContext {
  services: DeviceServices;
  effects: Effects;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export interface StoreAccess {
  dispatch: (action: UnknownAction) => void;
  getState: () => RootState;
}
