import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { sizes, spacing } from "@/theme";

import type { EditedNote } from "./editedNote";
import { NoteHeader } from "./NoteHeader";
import { useNoteField } from "./useNoteField";

function BodyInput({ note }: { note: EditedNote }) {
  const { t } = useTranslation();
  return (
    <NoteTextInput
      {...useNoteField(note.noteId, "body")}
      variant="editor"
      colour={note.colour}
      aria-label={t("editor.body")}
      placeholder={t("editor.bodyPlaceholder")}
      style={styles.body}
    />
  );
}

export function TextEditor({ note }: { note: EditedNote }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <NoteHeader note={note} />
      <BodyInput note={note} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, padding: sizes.notePadding, paddingTop: spacing.sm, lineHeight: 26 },
});
