import { STAGING_DIRECTORY } from "@/services/FileStore";
import type { DocumentName } from "@/storage/documents";
import { loadDocuments, quarantineDocument } from "@/storage/loadDocuments";
import { StorageError } from "@/storage/StorageError";

import { documentsLoaded } from "./actions";
import { eraseDeletedRecords } from "./notes/eraseDeletedRecords";
import { readPermissions, refreshPermissions } from "./permissions/permissionThunks";
import { selectActiveReminders } from "./reminders/reminderSelectors";
import { cancelOrphanedReminders, restoreRemindersOfOpenLines } from "./reminders/repairThunks";
import { loadFailed, loadRestarted } from "./storage/storageSlice";
import type { AppThunk } from "./types";

/** Loads the documents, after quarantining `damagedName` if it is given. Resolves to false when they cannot be loaded. */
function loadState(damagedName?: DocumentName): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { files, clock } }) => {
    try {
      if (damagedName) await quarantineDocument(files, damagedName, clock.getNow());
      dispatch(documentsLoaded(await loadDocuments(files, clock.getNow())));
      return true;
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      console.warn(error);
      dispatch(loadFailed(error.failure));
      return false;
    }
  };
}

/** Loads the state and synchronises the scheduler and the widgets with it. It also runs with the app closed, and never rejects. */
export function startApp(damagedName?: DocumentName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, effects }) => {
    try {
      if (!(await dispatch(loadState(damagedName)))) return;
      dispatch(restoreRemindersOfOpenLines());
      dispatch(cancelOrphanedReminders());
      await effects.processEventQueue();
      await effects.rescheduleReminders();
      await dispatch(readPermissions());
      await dispatch(eraseDeletedRecords());
      await effects.flushChanges();
      await services.files.deletePath(STAGING_DIRECTORY);
    } catch (error) {
      console.warn("Start-up failed", error);
    }
  };
}

/** Loads again after a failure. With `damagedName`, that document is quarantined and starts empty. */
export function retryLoad(damagedName?: DocumentName): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().storage.status !== "failed") return;
    dispatch(loadRestarted());
    await dispatch(startApp(damagedName));
  };
}

export function retrySave(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { effects }) => {
    await effects.flushChanges();
  };
}

/**
 * Hermes caches the time zone for the life of the runtime, so a new zone needs a reload. The reload waits while it would
 * discard an unsaved change or an open share.
 */
export function needsRuntimeReload(): AppThunk<boolean> {
  return (_dispatch, getState, { services }) => {
    const { storage, launch } = getState();
    return services.lifecycle.hasTimeZoneChanged() && !storage.hasWriteError && launch.pendingShares.length === 0;
  };
}

export function resumeApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { lifecycle }, effects }) => {
    await effects.processEventQueue();
    await dispatch(refreshPermissions());
    // To the user, opening the app is a launch even when its process is still alive.
    if (selectActiveReminders(getState()).some(({ hasScheduleError }) => hasScheduleError)) await effects.rescheduleReminders();
    if ((await effects.flushChanges()) && dispatch(needsRuntimeReload())) await lifecycle.reloadRuntime();
  };
}
