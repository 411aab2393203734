import { ImportError } from "@/domain/backup/ImportError";
import type { ImportCandidate } from "@/domain/backup/importSource";
import type { ImportPlan } from "@/domain/backup/planImport";
import type { Note } from "@/domain/notes/note";
import type { NoteRecords } from "@/domain/notes/noteRecords";
import { getUnusedOsAlarmId } from "@/domain/reminders/osAlarmIds";
import type { Reminder } from "@/domain/reminders/reminder";
import { applyExactAccess } from "@/domain/reminders/stateMachine";
import { notesErased, notesUpserted } from "@/store/actions";
import { selectLines } from "@/store/notes/noteSelectors";
import { settingsChanged } from "@/store/settings/settingsSlice";
import type { AppThunk, RootState } from "@/store/types";

import { deleteUnusedPaths } from "./stagingFiles";

function attachAudio(note: Note, audioPath: string | undefined): Note {
  return audioPath === undefined ? { ...note, audioDurationSec: null } : { ...note, audioPath };
}

/** With a new identity, a reminder collides with no local one, and no event of the reminder that it replaces applies to it. */
function createLocalReminders(candidates: readonly ImportCandidate[], state: RootState, createId: () => string): Reminder[] {
  const firstOsAlarmId = getUnusedOsAlarmId(state.reminders);
  return candidates
    .flatMap(({ reminders }) => reminders)
    .map((reminder, index) => ({
      ...applyExactAccess(reminder, state.permissions.hasExactAlarmAccess),
      id: createId(),
      osAlarmId: firstOsAlarmId + index,
      revision: 1,
      hasScheduleError: false,
    }));
}

/** Restores what `importedNotes` replaced in `previousState`, and erases those that were new. */
function rollBackImport(importedNotes: readonly Note[], previousState: RootState): AppThunk {
  return (dispatch) => {
    const previousNotesById = previousState.notes.byId;
    const noteIds = new Set(importedNotes.map(({ id }) => id));
    const previousRecords: NoteRecords = {
      notes: importedNotes.map((note) => previousNotesById.get(note.id) ?? { ...note, deleted: true }),
      lines: importedNotes.flatMap(({ id }) => selectLines(previousState, id)),
      reminders: previousState.reminders.filter(({ noteId }) => noteIds.has(noteId)),
    };
    dispatch(notesUpserted(previousRecords));
    dispatch(notesErased({ noteIds: [...noteIds].filter((noteId) => !previousNotesById.get(noteId)) }));
    dispatch(settingsChanged(previousState.settings));
  };
}

/** Applies `plan` and saves it. When the save fails, restores the previous state and throws an `ImportError`. */
export function commitImport(plan: ImportPlan, audioPathsByNoteId: ReadonlyMap<string, string>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, effects }) => {
    const previousState = getState();
    const notes = plan.candidates.map(({ note }) => attachAudio(note, audioPathsByNoteId.get(note.id)));
    const reminders = createLocalReminders(plan.candidates, previousState, services.createId);
    dispatch(notesUpserted({ notes, lines: plan.candidates.flatMap(({ lines }) => lines), reminders }));
    dispatch(settingsChanged(plan.settings));

    // One scheduler call for all reminders; `flushChanges` would make one for each.
    if (reminders.length > 0) await effects.rescheduleReminders();
    if (!(await effects.flushChanges())) {
      dispatch(rollBackImport(notes, previousState));
      throw new ImportError({ reason: "saveFailed" });
    }
    const replacedAudioPaths = notes.flatMap(({ id }) => previousState.notes.byId.get(id)?.audioPath ?? []);
    await deleteUnusedPaths(services.files, replacedAudioPaths);
  };
}
