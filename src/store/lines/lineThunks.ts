import { type ChecklistLine, type LineContent, MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import { getOpenLines, type LineAnchor } from "@/domain/checklist/lineOrder";
import { createLines } from "@/domain/checklist/lineState";
import { i18n } from "@/i18n";
import { lineMoved, linesInserted, linesMarkedDone, linesReopened, lineTextEdited } from "@/store/actions";
import { createNoteChange } from "@/store/createNoteChange";
import { selectLines } from "@/store/notes/noteSelectors";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk, RootState } from "@/store/types";

export type LineReference = Pick<ChecklistLine, "id" | "noteId">;

export function showLineLimitToast() {
  return toastShown({ message: i18n.t("toasts.lineCountLimit", { limit: MAX_LINE_COUNT }) });
}

/** Returns the new lines, or null after showing a message if the checklist would exceed `MAX_LINE_COUNT`. */
export function addLines(noteId: string, contents: LineContent[], anchor: LineAnchor): AppThunk<ChecklistLine[] | null> {
  return (dispatch, getState, { services }) => {
    if (selectLines(getState(), noteId).length + contents.length > MAX_LINE_COUNT) {
      dispatch(showLineLimitToast());
      return null;
    }
    const change = createNoteChange(noteId, services);
    const lines = createLines(contents, { ...change, createId: services.createId });
    dispatch(linesInserted({ ...change, lines, anchor }));
    return lines;
  };
}

/** Returns the id of a blank line at the end of Open, adding one unless it is there already. */
export function appendBlankLine(noteId: string): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const lastLine = getOpenLines(selectLines(getState(), noteId)).at(-1);
    if (lastLine?.text === "") return lastLine.id;
    return dispatch(addLines(noteId, [{ text: "", done: false }], { side: "end" }))?.[0]?.id;
  };
}

export function editLineText({ id, noteId }: LineReference, text: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(lineTextEdited({ ...createNoteChange(noteId, services), lineId: id, text }));
  };
}

/**
 * Replaces `line` with `contents`. The first entry that has text keeps the line's id, and so its reminder.
 * Returns the other lines, or null if nothing changed.
 */
export function splitLine(line: LineReference, contents: LineContent[]): AppThunk<ChecklistLine[] | null> {
  return (dispatch) => {
    const keptContent = contents.find(({ text }) => text !== "");
    if (!keptContent) return null;
    const otherContents = contents.filter((content) => content !== keptContent);
    const side = keptContent === contents[0] ? "after" : "before";
    const addedLines = dispatch(addLines(line.noteId, otherContents, { side, lineId: line.id }));
    if (addedLines === null) return null;
    dispatch(editLineText(line, keptContent.text));
    if (keptContent.done) dispatch(setLineDone(line, true));
    return addedLines;
  };
}

export function setLineDone({ id, noteId }: LineReference, done: boolean): AppThunk {
  return (dispatch, _getState, { services }) => {
    const change = { ...createNoteChange(noteId, services), lineIds: [id] };
    dispatch(done ? linesMarkedDone(change) : linesReopened({ ...change, keepsPositions: false }));
    services.haptics.playEffect("toggle");
  };
}

export function moveLineTo({ id, noteId }: LineReference, anchor: LineAnchor): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(lineMoved({ ...createNoteChange(noteId, services), lineId: id, anchor }));
  };
}

/** Returns the open line above (`offset` -1) or below (`offset` 1) `line`. */
export function selectAdjacentLine(state: RootState, line: LineReference, offset: -1 | 1): ChecklistLine | undefined {
  const openLines = getOpenLines(selectLines(state, line.noteId));
  const index = openLines.findIndex(({ id }) => id === line.id);
  return index === -1 ? undefined : openLines[index + offset];
}

export function moveLineBy(line: LineReference, offset: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const adjacentLine = selectAdjacentLine(getState(), line, offset);
    if (adjacentLine) dispatch(moveLineTo(line, { side: offset < 0 ? "before" : "after", lineId: adjacentLine.id }));
  };
}

/** Reopens every done line at its earlier position, and offers Undo. */
export function reopenAllLines(noteId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const doneLines = selectLines(getState(), noteId).filter((line) => line.done);
    const change = { ...createNoteChange(noteId, services), lineIds: doneLines.map((line) => line.id) };
    const doneAtByLineId = Object.fromEntries(doneLines.map((line) => [line.id, line.doneAt]));
    dispatch(linesReopened({ ...change, keepsPositions: true }));
    const message = i18n.t("toasts.linesReopened", { count: doneLines.length });
    dispatch(toastShown({ message, undoAction: linesMarkedDone({ ...change, doneAtByLineId }) }));
  };
}
