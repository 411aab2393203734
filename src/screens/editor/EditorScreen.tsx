import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import { navigateBack } from "@/navigation/routes";
import { selectNote } from "@/store/notes/noteSelectors";
import { deleteNote } from "@/store/notes/noteThunks";

import { NoteEditor } from "./NoteEditor";
import { NoteNotFound } from "./NoteNotFound";

export function EditorScreen() {
  const dispatch = useAppDispatch();
  const { noteId, focusedLineId } = useLocalSearchParams<{ noteId: string; focusedLineId?: string }>();
  // Single fields, because every change to a line also replaces the note to set its `updatedAt`.
  const colour = useAppSelector((state) => selectNote(state, noteId)?.colour);
  const isChecklist = useAppSelector((state) => selectNote(state, noteId)?.isChecklist ?? false);
  const [isClosing, setIsClosing] = useState(false);

  function deleteAndClose(): void {
    flushAllAutosaves();
    setIsClosing(true);
    dispatch(deleteNote(noteId));
    navigateBack();
  }

  if (colour === undefined) return isClosing ? null : <NoteNotFound />;
  return (
    <NoteEditor
      key={`${noteId} ${focusedLineId}`}
      noteId={noteId}
      colour={colour}
      isChecklist={isChecklist}
      focusedLineId={focusedLineId}
      onDelete={deleteAndClose}
    />
  );
}
