import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { CheckboxMark } from "@/components/notes/CheckboxMark";
import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { setLineDone } from "@/store/lines/lineThunks";
import { selectLine } from "@/store/notes/noteSelectors";
import { motion, notePalettes, surfaces } from "@/theme";

import { DraggableRow, DragHandle } from "./DraggableRow";
import { LineInput } from "./LineInput";
import { LineLabel } from "./LineLabel";
import { rowStyles } from "./rowStyles";
import type { LineFocus } from "./useLineFocus";

interface LineRowProps {
  note: EditedNote;
  lineId: string;
  /** Null unless this line is the one to edit. */
  focus: LineFocus | null;
  onFocusLine: (focus: LineFocus | null) => void;
  onMarkDone: () => void;
}

export const LineRow = memo(function LineRow({ note, lineId, focus, onFocusLine, onMarkDone }: LineRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const line = useAppSelector((state) => selectLine(state, note.noteId, lineId));
  // Unmounting a focused input closes the keyboard, so the input stays until the next one has taken the focus.
  const [hasInputFocus, setHasInputFocus] = useState(false);
  const [isAnimating, setIsAnimating] = useState(false);
  if (!line) return null;

  const isEditing = !line.done && (focus !== null || hasInputFocus);

  function toggleDone(toggledLine: ChecklistLine): void {
    if (isEditing) onFocusLine(null);
    if (!toggledLine.done) {
      onMarkDone();
      setIsAnimating(true);
      setTimeout(() => setIsAnimating(false), motion.long.duration);
    }
    dispatch(setLineDone(toggledLine, !toggledLine.done));
  }

  return (
    <DraggableRow colour={note.colour}>
      <Pressable
        role="checkbox"
        aria-label={line.text || t("editor.emptyLine")}
        aria-checked={line.done}
        onPress={() => toggleDone(line)}
        style={({ pressed }) => [rowStyles.leadingColumn, pressed && surfaces.pressed]}
      >
        <CheckboxMark isChecked={line.done} isAnimated={isAnimating} colour={notePalettes[note.colour].accent} />
      </Pressable>
      {isEditing ? (
        <LineInput
          note={note}
          line={line}
          isCursorAtStart={focus?.isCursorAtStart ?? false}
          onFocusChange={setHasInputFocus}
          onFocusLine={onFocusLine}
        />
      ) : (
        <LineLabel
          note={note}
          line={line}
          isAnimating={isAnimating}
          onPress={() => (line.done ? toggleDone(line) : onFocusLine({ lineId }))}
        />
      )}
      {!isEditing && <DragHandle line={line} />}
    </DraggableRow>
  );
});
