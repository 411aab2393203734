import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { useAppActiveChange } from "@/hooks/useAppActiveChange";
import { useAppDispatch } from "@/hooks/useAppStore";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import { appendBlankLine } from "@/store/lines/lineThunks";

export interface LineFocus {
  lineId: string;
  /** The cursor is at the end of the text unless this is set. */
  isCursorAtStart?: boolean;
  /** Set when the row can be too far away to be mounted. */
  needsScroll?: boolean;
}

/** Tracks the line that is being edited. Editing ends when the keyboard closes or the app leaves the foreground. */
export function useLineFocus(noteId: string, initialLineId: string | undefined) {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const [focus, setFocus] = useState<LineFocus | null>(initialLineId ? { lineId: initialLineId, needsScroll: true } : null);
  const clearFocus = useCallback(() => setFocus(null), []);

  const focusNewLine = useCallback(() => {
    flushAllAutosaves();
    const lineId = dispatch(appendBlankLine(noteId));
    if (lineId) setFocus({ lineId });
  }, [dispatch, noteId]);

  const endEditing = useCallback(() => {
    setFocus(null);
    // Android Back closes the keyboard without blurring the input.
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!isScreenFocused) return;
    // An editor that opens from the background can first receive the hide event of the keyboard that was left open.
    let isHideExpected = initialLineId === undefined;
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => (isHideExpected = true)),
      Keyboard.addListener("keyboardDidHide", () => isHideExpected && endEditing()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [endEditing, initialLineId, isScreenFocused]);

  useAppActiveChange((isActive) => {
    if (!isActive && isScreenFocused) endEditing();
  });

  return { focus, setFocus, clearFocus, focusNewLine, endEditing };
}
