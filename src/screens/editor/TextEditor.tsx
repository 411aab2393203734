import { type ComponentRef, type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { sizes, spacing } from "@/theme";

import type { EditedNote } from "./editedNote";
import { NoteHeader } from "./NoteHeader";
import { useNoteField } from "./useNoteField";

function BodyInput({ note, ref }: { note: EditedNote; ref: Ref<ComponentRef<typeof TextInput>> }) {
  const { t } = useTranslation();
  return (
    <NoteTextInput
      {...useNoteField(note.noteId, "body")}
      ref={ref}
      variant="editor"
      colour={note.colour}
      aria-label={t("editor.body")}
      placeholder={t("editor.bodyPlaceholder")}
      style={styles.body}
    />
  );
}

export function TextEditor({ note }: { note: EditedNote }) {
  const bodyRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <NoteHeader note={note} onTitleEnter={() => bodyRef.current?.focus()} />
      <BodyInput ref={bodyRef} note={note} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, padding: sizes.notePadding, paddingTop: spacing.sm, lineHeight: 26 },
});
