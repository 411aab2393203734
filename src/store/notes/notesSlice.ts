import { createSlice, freeze } from "@reduxjs/toolkit";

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
import { IndexedTable } from "@/store/IndexedTable";

interface NotesState {
  byId: IndexedTable<Note>;
  /** Ids of the notes that are not deleted, newest first. Stored, so that editing one note does not sort the board again. */
  orderedIds: string[];
}

const initialState: NotesState = { byId: IndexedTable.createEmpty(), orderedIds: [] };

/** Of two notes with the same `createdAt`, the one inserted later counts as newer. */
function upsertNotes(state: NotesState, notes: Note[]): NotesState {
  const byId = state.byId.setAll(new Map(notes.map((note) => [note.id, note])));
  const orderedIds = byId.values
    .filter((note) => !note.deleted)
    .sort((first, second) => compareTimestamps(first.createdAt, second.createdAt))
    .map((note) => note.id)
    .reverse();
  // Immer does not traverse a frozen array.
  return { byId, orderedIds: freeze(orderedIds) };
}

function setNoteDeleted(state: NotesState, noteId: string, deleted: boolean): NotesState {
  const note = state.byId.get(noteId);
  return note ? upsertNotes(state, [{ ...note, deleted }]) : state;
}

function setNoteFields(state: NotesState, noteId: string, fields: Partial<Note>): void {
  const note = state.byId.get(noteId);
  if (note) state.byId = state.byId.set(noteId, { ...note, ...fields });
}

export const notesSlice = createSlice({
  name: "notes",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => upsertNotes(initialState, payload.documents.notes.data))
      .addCase(notesUpserted, (state, { payload }) => upsertNotes(state, payload.notes))
      .addCase(noteDeleted, (state, { payload }) => setNoteDeleted(state, payload.noteId, true))
      .addCase(noteRestored, (state, { payload }) => setNoteDeleted(state, payload.noteId, false))
      .addCase(notesErased, (state: NotesState, { payload }) => {
        state.byId = state.byId.deleteAll(payload.noteIds);
      })
      .addCase(noteEdited, (state, { payload }) => setNoteFields(state, payload.noteId, payload.fields))
      .addCase(checklistEnabled, (state, { payload }) => setNoteFields(state, payload.noteId, { isChecklist: true, body: "" }))
      .addCase(checklistDisabled, (state, { payload: { noteId, body } }) =>
        setNoteFields(state, noteId, { isChecklist: false, body }),
      )
      .addMatcher(isNoteChange, (state, { payload: { noteId, timestamp } }) => {
        const note = state.byId.get(noteId);
        if (note && timestamp > note.updatedAt) setNoteFields(state, noteId, { updatedAt: timestamp });
      }),
});
