import { createSelector, lruMemoize } from "@reduxjs/toolkit";

import { matchesAllTerms } from "@/domain/search/matchNote";
import { selectActiveRemindersByNoteId } from "@/store/reminders/reminderSelectors";
import type { RootState } from "@/store/types";

import { selectLines, selectNote, selectNoteIds } from "./noteSelectors";

export const NOTE_FILTERS = ["all", "lists", "reminders", "voice"] as const;
export type NoteFilter = (typeof NOTE_FILTERS)[number];

/** "reminders" is ordered soonest first, and the other filters newest first. Compare results with `shallowEqual`. */
export function selectFilteredNoteIds(state: RootState, filter: NoteFilter): string[] {
  switch (filter) {
    case "all":
      return selectNoteIds(state);
    case "lists":
      return selectNoteIds(state).filter((noteId) => state.notes.byId.get(noteId)?.isChecklist);
    case "voice":
      return selectNoteIds(state).filter((noteId) => state.notes.byId.get(noteId)?.audioPath);
    case "reminders":
      return [...selectActiveRemindersByNoteId(state).keys()].filter((noteId) => selectNote(state, noteId));
  }
}

/** Returns the ids of the notes that contain all `terms`, newest first. Compare results with `shallowEqual`. */
export const selectMatchingNoteIds = createSelector(
  [(state: RootState) => state.notes, (state: RootState) => state.lines, (_state: RootState, terms: string[]) => terms],
  (notes, lines, terms) =>
    notes.orderedIds.filter((noteId) => {
      const note = notes.byId.get(noteId);
      return note && matchesAllTerms(note, selectLines({ lines }, noteId), terms);
    }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
