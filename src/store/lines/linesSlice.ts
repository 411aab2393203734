import { createSlice } from "@reduxjs/toolkit";

import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { insertLines, moveLine } from "@/domain/checklist/lineOrder";
import { markLineDone, reopenLineAtEnd, reopenLineAtPosition } from "@/domain/checklist/lineState";
import { groupByNoteId } from "@/domain/notes/groupByNoteId";
import {
  checklistEnabled,
  documentsLoaded,
  lineMoved,
  linesDeleted,
  linesInserted,
  linesMarkedDone,
  linesReopened,
  linesRestored,
  lineTextEdited,
  notesErased,
  notesUpserted,
} from "@/store/actions";
import { IndexedTable } from "@/store/IndexedTable";

/** Lines by `noteId`, so that a change copies one note's lines and not all of them. */
type LinesState = IndexedTable<ChecklistLine[]>;

const initialState: LinesState = IndexedTable.createEmpty();

function updateNoteLines(state: LinesState, noteId: string, update: (lines: ChecklistLine[]) => ChecklistLine[]): LinesState {
  return state.set(noteId, update(state.get(noteId) ?? []));
}

function updateEachLine(
  state: LinesState,
  { noteId, lineIds }: { noteId: string; lineIds: string[] },
  update: (line: ChecklistLine, lines: ChecklistLine[]) => ChecklistLine,
): LinesState {
  const updatedIds = new Set(lineIds);
  return updateNoteLines(state, noteId, (lines) => lines.map((line) => (updatedIds.has(line.id) ? update(line, lines) : line)));
}

export const linesSlice = createSlice({
  name: "lines",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => initialState.setAll(groupByNoteId(payload.documents.lines.data)))
      .addCase(notesUpserted, (state, { payload }) =>
        state.deleteAll(payload.notes.map((note) => note.id)).setAll(groupByNoteId(payload.lines)),
      )
      .addCase(notesErased, (state, { payload }) => state.deleteAll(payload.noteIds))
      .addCase(checklistEnabled, (state, { payload }) => state.set(payload.noteId, payload.lines))
      .addCase(linesInserted, (state, { payload }) =>
        updateNoteLines(state, payload.noteId, (lines) => insertLines(lines, payload.lines, payload.anchor)),
      )
      .addCase(lineMoved, (state, { payload }) =>
        updateNoteLines(state, payload.noteId, (lines) => moveLine(lines, payload.lineId, payload.anchor)),
      )
      .addCase(linesDeleted, (state, { payload }) => {
        const deletedIds = new Set(payload.lineIds);
        return updateNoteLines(state, payload.noteId, (lines) => lines.filter((line) => !deletedIds.has(line.id)));
      })
      .addCase(linesRestored, (state, { payload }) =>
        updateNoteLines(state, payload.noteId, (lines) => [...lines, ...payload.lines]),
      )
      .addCase(lineTextEdited, (state, { payload: { noteId, lineId, text } }) =>
        updateEachLine(state, { noteId, lineIds: [lineId] }, (line) => ({ ...line, text })),
      )
      .addCase(linesMarkedDone, (state, { payload }) =>
        updateEachLine(state, payload, (line) => markLineDone(line, payload.doneAtByLineId?.[line.id] ?? payload.timestamp)),
      )
      .addCase(linesReopened, (state, { payload }) =>
        updateEachLine(state, payload, payload.keepsPositions ? reopenLineAtPosition : reopenLineAtEnd),
      ),
});
