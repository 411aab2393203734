import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { countLines } from "@/domain/checklist/lineOrder";
import { useAppSelector } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { selectLines } from "@/store/notes/noteSelectors";
import { notePalettes, spacing } from "@/theme";

export function ChecklistProgress({ note }: { note: EditedNote }) {
  const { t } = useTranslation();
  const { openCount, doneCount } = useAppSelector((state) => countLines(selectLines(state, note.noteId)), shallowEqual);
  const { accent } = notePalettes[note.colour];
  if (openCount + doneCount === 0) return null;
  return (
    <View style={styles.progress}>
      <AppText variant="label" colour={accent}>
        {openCount === 0 ? t("board.card.allDone") : t("editor.count", { openCount, doneCount })}
      </AppText>
      <ProgressBar value={doneCount} maxValue={openCount + doneCount} colour={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
