import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputKeyPressEvent, View } from "react-native";

import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { IconButton } from "@/components/ui/IconButton";
import { BellIcon, XMarkIcon } from "@/components/ui/icons";
import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { useAppDispatch } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { notePalettes } from "@/theme";

import { DoneLineSuggestions } from "./DoneLineSuggestions";
import { rowStyles } from "./rowStyles";
import { useLineEditing } from "./useLineEditing";
import type { LineFocus } from "./useLineFocus";

interface LineInputProps {
  note: EditedNote;
  line: ChecklistLine;
  isCursorAtStart: boolean;
  onFocusChange: (hasFocus: boolean) => void;
  onFocusLine: (focus: LineFocus | null) => void;
}

/** The line that is being edited, with its reminder and delete buttons. */
export function LineInput({ note, line, isCursorAtStart, onFocusChange, onFocusLine }: LineInputProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { text, changeText, flushText, removeBlankLine, acceptSuggestion } = useLineEditing(line, onFocusLine);
  const [isNewLine] = useState(line.text === "");
  // `selection` is controlled only until the user moves the cursor or types.
  const [initialCursorIndex, setInitialCursorIndex] = useState<number | null>(isCursorAtStart ? 0 : line.text.length);
  const cursorIndexRef = useRef(initialCursorIndex ?? 0);
  const { accent } = notePalettes[note.colour];

  // An input that unmounts while focused gets no blur event.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== "Backspace" || text !== "") return;
    // The key must not also act on the line that takes the focus.
    event.preventDefault();
    removeBlankLine();
  }

  function deleteEditedLine(): void {
    flushText();
    onFocusLine(null);
    dispatch(deleteLine(line));
  }

  return (
    <View style={styles.column}>
      <View style={styles.inputRow}>
        <NoteTextInput
          autoFocus
          variant="editor"
          colour={note.colour}
          aria-label={t("editor.lineText")}
          submitBehavior="submit"
          value={text}
          selection={initialCursorIndex === null ? undefined : { start: initialCursorIndex, end: initialCursorIndex }}
          onSelectionChange={({ nativeEvent }) => {
            cursorIndexRef.current = nativeEvent.selection.end;
            setInitialCursorIndex(null);
          }}
          onChangeText={(inputText) => {
            setInitialCursorIndex(null);
            changeText(inputText);
          }}
          onSubmitEditing={() => changeText(`${text.slice(0, cursorIndexRef.current)}\n${text.slice(cursorIndexRef.current)}`)}
          onKeyPress={handleKeyPress}
          onFocus={() => onFocusChange(true)}
          onBlur={() => {
            flushText();
            onFocusChange(false);
          }}
          style={rowStyles.textColumn}
        />
        {text.trim() !== "" && (
          <IconButton
            variant="plain"
            icon={BellIcon}
            colour={accent}
            label={t("editor.remindLine")}
            onPress={() => note.openReminderSheet(line.id)}
          />
        )}
        <IconButton
          variant="plain"
          icon={XMarkIcon}
          colour={accent}
          label={t("editor.deleteLine")}
          onPress={deleteEditedLine}
        />
      </View>
      {isNewLine && <DoneLineSuggestions note={note} typedText={text} onAccept={acceptSuggestion} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  inputRow: { flexDirection: "row", alignItems: "center" },
});
