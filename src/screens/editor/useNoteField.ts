import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useAutosavedText } from "@/hooks/useAutosavedText";
import { selectNote } from "@/store/notes/noteSelectors";
import { editNote } from "@/store/notes/noteThunks";

/** Returns the `NoteTextInput` props that autosave one field of a note. */
export function useNoteField(noteId: string, field: "title" | "body") {
  const dispatch = useAppDispatch();
  const storedText = useAppSelector((state) => selectNote(state, noteId)?.[field] ?? "");
  const saveText = useCallback((text: string) => dispatch(editNote(noteId, { [field]: text })), [dispatch, noteId, field]);
  const { text, setText, flushText } = useAutosavedText(storedText, saveText);
  return { field, value: text, onChangeText: setText, onBlur: flushText };
}
