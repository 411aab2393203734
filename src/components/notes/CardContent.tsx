import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { ChecklistLine, LineContent } from "@/domain/checklist/checklistLine";
import type { Note } from "@/domain/notes/note";
import { colours, notePalettes, spacing } from "@/theme";

import { CheckboxMark } from "./CheckboxMark";
import { HighlightedText } from "./HighlightedText";

const CHECKBOX_SIZE = 14;

interface CardContentProps {
  note: Note;
  lines: readonly ChecklistLine[];
  rows: LineContent[];
  searchTerms: readonly string[];
}

function CardText({ lineCount, isDone = false, children }: { lineCount: number; isDone?: boolean; children: ReactNode }) {
  return (
    <AppText
      variant="card"
      colour={colours.noteTextSecondary}
      numberOfLines={lineCount}
      style={[styles.text, isDone && styles.done]}
    >
      {children}
    </AppText>
  );
}

/** An empty box is a plain view: the Board shows dozens, and each SVG is drawn into its own bitmap. */
function CardCheckbox({ isChecked, colour }: { isChecked: boolean; colour: string }) {
  if (isChecked) return <CheckboxMark isChecked colour={colour} size={CHECKBOX_SIZE} />;
  return <View style={[styles.emptyCheckbox, { borderColor: colour }]} />;
}

/** The `rows` of a card: body text, or checklist lines with their checkboxes. */
export function CardContent({ note, lines, rows, searchTerms }: CardContentProps) {
  const { t } = useTranslation();
  const isSearching = searchTerms.length > 0;

  if (rows.length === 0) {
    const status = t(lines.length === 0 ? "board.card.emptyChecklist" : "board.card.allDone");
    return note.isChecklist ? <CardText lineCount={1}>{status}</CardText> : null;
  }
  if (!note.isChecklist && !isSearching) return <CardText lineCount={3}>{rows.map((row) => row.text).join("\n")}</CardText>;
  return (
    <View style={styles.rows}>
      {rows.map(({ text, done }, index) => (
        <View key={index} style={styles.row}>
          {note.isChecklist && <CardCheckbox isChecked={done} colour={notePalettes[note.colour].accent} />}
          <CardText lineCount={isSearching ? 3 : 1} isDone={done}>
            <HighlightedText text={text} terms={searchTerms} />
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  emptyCheckbox: { width: CHECKBOX_SIZE, height: CHECKBOX_SIZE, borderRadius: 4.5, borderWidth: 1 },
  text: { flexShrink: 1 },
  done: { color: colours.noteTextDone, textDecorationLine: "line-through" },
});
