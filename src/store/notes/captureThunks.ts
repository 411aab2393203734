import { createLines } from "@/domain/checklist/lineState";
import { planListMerge } from "@/domain/checklist/planListMerge";
import { createAudioPath, createEmptyNote, type NoteColour } from "@/domain/notes/note";
import { getFilledLines, type NoteDraft } from "@/domain/notes/noteDraft";
import { SECOND_MS } from "@/domain/time/durations";
import { i18n } from "@/i18n";
import { formatTime } from "@/i18n/dateTimeFormats";
import type { Recording } from "@/services/VoiceRecorder";
import { linesReopened, notesUpserted } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { addLines } from "@/store/lines/lineThunks";
import { setReminder } from "@/store/reminders/reminderThunks";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk } from "@/store/types";

import { selectLines, selectNote } from "./noteSelectors";

export function createNoteFromDraft(draft: NoteDraft, colour: NoteColour): AppThunk {
  return (dispatch, _getState, { services }) => {
    const { noteId, timestamp } = createNoteChange(services.createId(), services);
    const { body, isChecklist } = draft;
    const note = { ...createEmptyNote(noteId, colour, timestamp), title: draft.title.trim(), body, isChecklist };
    const lines = createLines(getFilledLines(draft), { noteId, timestamp, createId: services.createId });
    dispatch(notesUpserted({ notes: [note], lines, reminders: [] }));
    if (draft.reminder) dispatch(setReminder({ noteId, lineId: null }, draft.reminder));
  };
}

/** Adds the draft's lines and reminder to an existing checklist. Changes nothing if the lines do not fit. */
export function addDraftToChecklist(draft: NoteDraft, noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const { addedLines, reopenedLineIds } = planListMerge(selectLines(getState(), noteId), getFilledLines(draft));
    if (dispatch(addLines(noteId, addedLines, { side: "end" })) === null) return;
    dispatch(linesReopened({ ...createNoteChange(noteId, services), lineIds: reopenedLineIds, keepsPositions: true }));
    if (draft.reminder) dispatch(setReminder({ noteId, lineId: null }, draft.reminder));
    dispatch(toastShown({ message: i18n.t("toasts.addedToList", { title: selectNote(getState(), noteId)?.title ?? "" }) }));
  };
}

/** Stops `recording` and attaches it to a new note. Resolves to the note's id, and rejects if the file cannot be saved. */
export function createVoiceNote(recording: Recording): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const noteId = services.createId();
    const audioPath = createAudioPath(noteId, "m4a");
    const audioDurationSec = Math.max(1, Math.round(recording.getStatus().durationMs / SECOND_MS));
    await recording.save(audioPath);
    const now = services.clock.getNow();
    const title = i18n.t("voice.noteTitle", { time: formatTime(now, services.locale.getPreferences()) });
    const emptyNote = createEmptyNote(noteId, getState().settings.defaultColour, now.toISOString());
    dispatch(notesUpserted({ notes: [{ ...emptyNote, title, audioPath, audioDurationSec }], lines: [], reminders: [] }));
    return noteId;
  };
}
