import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { BadgeGroup } from "@/components/notes/Badge";
import { ReminderBadges } from "@/components/reminders/ReminderBadges";
import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { moveLineBy } from "@/store/lines/lineThunks";
import { selectActiveReminder } from "@/store/reminders/reminderSelectors";
import { notePalettes, spacing, surfaces } from "@/theme";

import { LineText } from "./LineText";
import { rowStyles } from "./rowStyles";

interface LineLabelProps {
  note: EditedNote;
  line: ChecklistLine;
  isAnimating: boolean;
  onPress: () => void;
}

/** A line that is not being edited. It is plain text, because a long press in a `TextInput` selects text on Android. */
export function LineLabel({ note, line, isAnimating, onPress }: LineLabelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminder = useAppSelector((state) => selectActiveReminder(state, { noteId: line.noteId, lineId: line.id }));
  const openReminderSheet = () => note.openReminderSheet(line.id);

  const moveActions = [
    { name: "moveUp", label: t("editor.moveUp"), run: () => dispatch(moveLineBy(line, -1)) },
    { name: "moveDown", label: t("editor.moveDown"), run: () => dispatch(moveLineBy(line, 1)) },
  ];
  const actions = [
    ...(line.done ? [] : moveActions),
    { name: "remind", label: t("editor.remindLine"), run: openReminderSheet },
    { name: "delete", label: t("editor.deleteLine"), run: () => dispatch(deleteLine(line)) },
  ];

  return (
    <View style={[rowStyles.textColumn, styles.content]}>
      <Pressable
        role="button"
        aria-label={t(line.done ? "editor.reopenLine" : "editor.editLine", { text: line.text })}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={(event) => actions.find(({ name }) => name === event.nativeEvent.actionName)?.run()}
        onPress={onPress}
        onLongPress={openReminderSheet}
        style={({ pressed }) => [styles.text, pressed && surfaces.pressed]}
      >
        <LineText text={line.text} isDone={line.done} isAnimating={isAnimating} />
      </Pressable>
      {reminder && (
        <BadgeGroup>
          <ReminderBadges reminder={reminder} colour={notePalettes[note.colour].accent} onEdit={openReminderSheet} />
        </BadgeGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  // Extends the touch target over the column's vertical padding.
  text: { flexGrow: 1, maxWidth: "100%", marginVertical: -spacing.md, paddingVertical: spacing.md },
});
