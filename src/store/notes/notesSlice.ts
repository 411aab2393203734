import { createSlice, current, freeze } from "@reduxjs/toolkit";

import type { Note } from "@/domain/notes/note";
import { compareTimestamps } from "@/domain/time/timestamp";
import {
  checklistDisabled,
  checklistEnabled,
  documentsLoaded,
  isNoteChange,
  noteDeleted,
  noteEdited,
  noteRestored,
  notesErased,
  notesUpserted,
} from "@/store/actions";

interface NotesState {
  byId: Record<string, Note>;
  /** Ids of the notes that are not deleted, newest first. Stored, so that editing one note does not sort the board again. */
  orderedIds: string[];
}

/** Of two entries of `notes` with the same id or `createdAt`, the later one counts as newer. */
function createNotesState(notes: Note[]): NotesState {
  const byId = Object.fromEntries(notes.map((note) => [note.id, freeze(note)]));
  const orderedIds = Object.values(byId)
    .filter((note) => !note.deleted)
    .sort((first, second) => compareTimestamps(first.createdAt, second.createdAt))
    .map((note) => note.id)
    .reverse();
  return { byId, orderedIds: freeze(orderedIds) };
}

function getAllNotes(state: NotesState): Note[] {
  return Object.values(current(state).byId);
}

function setNoteFields(state: NotesState, noteId: string, fields: Partial<Note>): void {
  const note = state.byId[noteId];
  if (note) Object.assign(note, fields);
}

function setNoteDeleted(state: NotesState, noteId: string, deleted: boolean): NotesState {
  return createNotesState(getAllNotes(state).map((note) => (note.id === noteId ? { ...note, deleted } : note)));
}

export const notesSlice = createSlice({
  name: "notes",
  initialState: createNotesState([]),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => createNotesState(payload.documents.notes.data))
      .addCase(notesUpserted, (state, { payload }) => createNotesState([...getAllNotes(state), ...payload.notes]))
      .addCase(noteDeleted, (state, { payload }) => setNoteDeleted(state, payload.noteId, true))
      .addCase(noteRestored, (state, { payload }) => setNoteDeleted(state, payload.noteId, false))
      .addCase(notesErased, (state, { payload }) => {
        for (const noteId of payload.noteIds) delete state.byId[noteId];
      })
      .addCase(noteEdited, (state, { payload }) => setNoteFields(state, payload.noteId, payload.fields))
      .addCase(checklistEnabled, (state, { payload }) => setNoteFields(state, payload.noteId, { isChecklist: true, body: "" }))
      .addCase(checklistDisabled, (state, { payload: { noteId, body } }) =>
        setNoteFields(state, noteId, { isChecklist: false, body }),
      )
      .addMatcher(isNoteChange, (state, { payload: { noteId, timestamp } }) => {
        const note = state.byId[noteId];
        if (note && timestamp > note.updatedAt) note.updatedAt = timestamp;
      }),
});
