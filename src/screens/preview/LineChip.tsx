import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { CheckboxMark } from "@/components/notes/CheckboxMark";
import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { AppText } from "@/components/ui/AppText";
import { XMarkIcon } from "@/components/ui/icons";
import type { LineContent } from "@/domain/checklist/checklistLine";
import type { NoteColour } from "@/domain/notes/note";
import { colours, notePalettes, sizes, spacing, surfaces } from "@/theme";

interface LineChipProps {
  line: LineContent;
  colour: NoteColour;
  isEditing: boolean;
  onEditStart: () => void;
  onEditEnd: () => void;
  onEnter: () => void;
  onChangeText: (text: string) => void;
}

export function LineChip({
  line: { text, done },
  colour,
  isEditing,
  onEditStart,
  onEditEnd,
  onEnter,
  onChangeText,
}: LineChipProps) {
  const { t } = useTranslation();
  if (!isEditing && text.trim() === "") return null;

  function removeLine(): void {
    onChangeText("");
    onEditEnd();
  }

  return (
    <View style={[styles.chip, isEditing && styles.editedChip]}>
      <CheckboxMark isChecked={done} colour={notePalettes[colour].accent} size={17} />
      {isEditing ? (
        <NoteTextInput
          autoFocus
          field="line"
          variant="chip"
          colour={colour}
          aria-label={t("editor.lineText")}
          value={text}
          onChangeText={onChangeText}
          onEnter={onEnter}
          style={styles.input}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={t("capture.preview.editLine", { text })}
          hitSlop={{ top: spacing.sm, bottom: spacing.sm, left: spacing.xxl }}
          onPress={onEditStart}
          style={({ pressed }) => [styles.label, pressed && surfaces.pressed]}
        >
          <AppText variant="chip" colour={colours.noteText} numberOfLines={2}>
            {text}
          </AppText>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={t("capture.preview.removeLine", { text })}
        hitSlop={spacing.sm}
        onPress={removeLine}
        style={({ pressed }) => [styles.removeButton, pressed && surfaces.pressed]}
      >
        <XMarkIcon size={15} color={colours.noteTextSecondary} strokeWidth={2} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.md,
    borderRadius: sizes.largeChip / 2,
    backgroundColor: colours.noteControlFill,
  },
  editedChip: { width: "100%", backgroundColor: colours.noteHighlight },
  input: { flex: 1, marginStart: spacing.sm, marginVertical: spacing.sm },
  label: { flexShrink: 1, marginStart: spacing.sm, paddingVertical: spacing.sm },
  removeButton: { width: 34, height: sizes.largeChip, alignItems: "center", justifyContent: "center" },
});
