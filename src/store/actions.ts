import { createAction, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";

import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import type { LineAnchor } from "@/domain/checklist/lineOrder";
import type { ReminderEvent } from "@/domain/events/nativeEvent";
import type { Note } from "@/domain/notes/note";
import type { NoteRecords } from "@/domain/notes/noteRecords";
import type { Reminder } from "@/domain/reminders/reminder";
import type { Timestamp } from "@/domain/time/timestamp";
import type { DocumentName } from "@/storage/documents";
import type { LoadResult } from "@/storage/loadDocuments";

// This file holds the actions that more than one slice handles.

export const documentsLoaded = createAction<LoadResult>("documentsLoaded");

/** Applies `actions` to the documents in `documentNames` only: the others already reflect the event. */
export const nativeEventApplied = createAction<{ eventId: string; documentNames: DocumentName[]; actions: UnknownAction[] }>(
  "nativeEventApplied",
);

/** Adds whole notes. A note with an existing id replaces that note, its lines and its reminders. */
export const notesUpserted = createAction<NoteRecords>("notesUpserted");
export const notesErased = createAction<{ noteIds: string[] }>("notesErased");

export interface NoteChange {
  noteId: string;
  timestamp: Timestamp;
}

export const noteEdited = createAction<NoteChange & { fields: Partial<Pick<Note, "title" | "body" | "colour">> }>("noteEdited");
export const noteDeleted = createAction<NoteChange>("noteDeleted");
export const noteRestored = createAction<NoteChange & { reminders: Reminder[] }>("noteRestored");
export const checklistEnabled = createAction<NoteChange & { lines: ChecklistLine[] }>("checklistEnabled");
export const checklistDisabled = createAction<NoteChange & { body: string }>("checklistDisabled");

export const lineTextEdited = createAction<NoteChange & { lineId: string; text: string }>("lineTextEdited");
export const lineMoved = createAction<NoteChange & { lineId: string; anchor: LineAnchor }>("lineMoved");
export const linesInserted = createAction<NoteChange & { lines: ChecklistLine[]; anchor: LineAnchor }>("linesInserted");
export const linesDeleted = createAction<NoteChange & { lineIds: string[] }>("linesDeleted");
export const linesRestored = createAction<NoteChange & { lines: ChecklistLine[]; reminders: Reminder[] }>("linesRestored");
/** `doneAt` is `timestamp`, unless `doneAtByLineId` gives the earlier value that an Undo restores. */
export const linesMarkedDone = createAction<
  NoteChange & { lineIds: string[]; doneAtByLineId?: Record<string, Timestamp | null> }
>("linesMarkedDone");
export const linesReopened = createAction<NoteChange & { lineIds: string[]; keepsPositions: boolean }>("linesReopened");

export const reminderSaved = createAction<NoteChange & { reminder: Reminder }>("reminderSaved");
export const reminderEventReceived = createAction<NoteChange & { event: ReminderEvent }>("reminderEventReceived");

/** Matches every action that sets its note's `updatedAt`. */
export const isNoteChange = isAnyOf(
  noteEdited,
  checklistEnabled,
  checklistDisabled,
  lineTextEdited,
  lineMoved,
  linesInserted,
  linesDeleted,
  linesRestored,
  linesMarkedDone,
  linesReopened,
  reminderSaved,
  reminderEventReceived,
);
