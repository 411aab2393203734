import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { DOCUMENT_NAMES } from "@/storage/documents";

import { nativeEventApplied } from "./actions";
import { launchSlice } from "./launch/launchSlice";
import { linesSlice } from "./lines/linesSlice";
import { notesSlice } from "./notes/notesSlice";
import { permissionsSlice } from "./permissions/permissionsSlice";
import { remindersSlice } from "./reminders/remindersSlice";
import { testAlarmSlice } from "./reminders/testAlarmSlice";
import { settingsSlice } from "./settings/settingsSlice";
import { storageSlice } from "./storage/storageSlice";
import { toastSlice } from "./toast/toastSlice";
import { widgetBindingsSlice } from "./widgets/widgetBindingsSlice";

const reduceSlices = combineSlices(
  launchSlice,
  linesSlice,
  notesSlice,
  permissionsSlice,
  remindersSlice,
  settingsSlice,
  storageSlice,
  testAlarmSlice,
  toastSlice,
  widgetBindingsSlice,
);

/** Each `DocumentName` is also the key of the slice that holds that document. */
export type RootState = ReturnType<typeof reduceSlices>;

export function rootReducer(previousState: RootState | undefined, action: UnknownAction): RootState {
  const state = reduceSlices(previousState, action);
  if (!nativeEventApplied.match(action)) return state;

  const { actions, documentNames } = action.payload;
  const stateAfterEvent = actions.reduce((currentState, eventAction) => reduceSlices(currentState, eventAction), state);
  const skippedNames = DOCUMENT_NAMES.filter((name) => !documentNames.includes(name));
  return { ...stateAfterEvent, ...Object.fromEntries(skippedNames.map((name) => [name, state[name]])) };
}
