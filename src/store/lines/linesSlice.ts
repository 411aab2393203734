import { createSlice, freeze, original } from "@reduxjs/toolkit";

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

/** Lines by `noteId`, so that a change copies one note's lines and not all of them. */
type LinesState = Record<string, ChecklistLine[]>;

/** Immer does not descend into a frozen array, so the shallow `freeze` spares it a visit to every line. */
function createLinesState(lines: ChecklistLine[]): LinesState {
  return Object.fromEntries([...groupByNoteId(lines)].map(([noteId, noteLines]) => [noteId, freeze(noteLines)]));
}

function updateNoteLines(state: LinesState, noteId: string, update: (lines: ChecklistLine[]) => ChecklistLine[]): void {
  state[noteId] = freeze(update(original(state)?.[noteId] ?? []));
}

function updateEachLine(
  state: LinesState,
  { noteId, lineIds }: { noteId: string; lineIds: string[] },
  update: (line: ChecklistLine, lines: ChecklistLine[]) => ChecklistLine,
): void {
  const updatedIds = new Set(lineIds);
  updateNoteLines(state, noteId, (lines) => lines.map((line) => (updatedIds.has(line.id) ? update(line, lines) : line)));
}

export const linesSlice = createSlice({
  name: "lines",
  initialState: createLinesState([]),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(documentsLoaded, (_state, { payload }) => createLinesState(payload.documents.lines.data))
      .addCase(notesUpserted, (state, { payload }) => {
        for (const note of payload.notes) delete state[note.id];
        Object.assign(state, createLinesState(payload.lines));
      })
      .addCase(notesErased, (state, { payload }) => {
        for (const noteId of payload.noteIds) delete state[noteId];
      })
      .addCase(checklistEnabled, (state, { payload }) => updateNoteLines(state, payload.noteId, () => payload.lines))
      .addCase(linesInserted, (state, { payload }) =>
        updateNoteLines(state, payload.noteId, (lines) => insertLines(lines, payload.lines, payload.anchor)),
      )
      .addCase(lineMoved, (state, { payload }) =>
        updateNoteLines(state, payload.noteId, (lines) => moveLine(lines, payload.lineId, payload.anchor)),
      )
      .addCase(linesDeleted, (state, { payload }) => {
        const deletedIds = new Set(payload.lineIds);
        updateNoteLines(state, payload.noteId, (lines) => lines.filter((line) => !deletedIds.has(line.id)));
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
