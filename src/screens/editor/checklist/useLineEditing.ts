import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { type ChecklistLine, MAX_LINE_LENGTH } from "@/domain/checklist/checklistLine";
import { isEnterPress, needsSplitting, splitLineInput } from "@/domain/checklist/lineInput";
import { splitRows } from "@/domain/text/rows";
import { useAppDispatch, useAppStore } from "@/hooks/useAppStore";
import { useAutosavedText } from "@/hooks/useAutosavedText";
import { deleteLine, deleteLineIfBlank } from "@/store/lines/lineDeletionThunks";
import { appendBlankLine, editLineText, selectAdjacentLine, setLineDone, splitLine } from "@/store/lines/lineThunks";
import { toastShown } from "@/store/toast/toastSlice";

import type { LineFocus } from "./useLineFocus";

/** The editing rules of one line. A line that has no text and no reminder when its input unmounts is deleted. */
export function useLineEditing(line: ChecklistLine, focusLine: (focus: LineFocus | null) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { id, noteId } = line;
  const saveText = useCallback((text: string) => dispatch(editLineText({ id, noteId }, text)), [dispatch, id, noteId]);
  const { text, setText, flushText } = useAutosavedText(line.text, saveText);

  const isDeletionPendingRef = useRef(false);
  const handleUnmount = useEffectEvent(() =>
    dispatch(isDeletionPendingRef.current ? deleteLine(line) : deleteLineIfBlank(line)),
  );
  useEffect(() => () => handleUnmount(), []);

  function changeText(inputText: string): void {
    // The input stays mounted when the adjacent line is not rendered, so the user can go on typing here.
    isDeletionPendingRef.current = false;
    if (!needsSplitting(inputText)) return setText(inputText);
    flushText();
    const addedLines = dispatch(splitLine(line, splitLineInput(text, inputText)));
    const lastOpenLine = addedLines?.findLast(({ done }) => !done);
    if (!addedLines || !lastOpenLine) return;
    focusLine({ lineId: lastOpenLine.id, isCursorAtStart: isEnterPress(text, inputText), needsScroll: addedLines.length > 1 });
    if (splitRows(inputText).some((row) => row.length > MAX_LINE_LENGTH)) {
      dispatch(toastShown({ message: t("toasts.lineSplit", { limit: MAX_LINE_LENGTH }) }));
    }
  }

  /** Moves the focus to an adjacent line and deletes this one on unmount, so that the keyboard stays open. */
  function removeBlankLine(): void {
    flushText();
    const adjacentLine = selectAdjacentLine(store.getState(), line, -1) ?? selectAdjacentLine(store.getState(), line, 1);
    if (!adjacentLine) return dispatch(deleteLine(line));
    isDeletionPendingRef.current = true;
    focusLine({ lineId: adjacentLine.id });
  }

  /** Reopens `doneLine` instead of keeping the typed duplicate, and continues on a new line. */
  function acceptSuggestion(doneLine: ChecklistLine): void {
    setText("");
    flushText();
    dispatch(setLineDone(doneLine, false));
    const lineId = dispatch(appendBlankLine(noteId));
    if (lineId) focusLine({ lineId, needsScroll: true });
  }

  return { text, changeText, flushText, removeBlankLine, acceptSuggestion };
}
