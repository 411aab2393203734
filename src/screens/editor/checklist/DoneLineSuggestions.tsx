import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { NoteChip } from "@/components/notes/NoteChip";
import { ChipGroup } from "@/components/ui/Chip";
import { ArrowUturnLeftIcon } from "@/components/ui/icons";
import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { suggestDoneLines } from "@/domain/checklist/lineInput";
import { useAppSelector } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { selectLines } from "@/store/notes/noteSelectors";

interface DoneLineSuggestionsProps {
  note: EditedNote;
  typedText: string;
  onAccept: (doneLine: ChecklistLine) => void;
}

export function DoneLineSuggestions({ note, typedText, onAccept }: DoneLineSuggestionsProps) {
  const { t } = useTranslation();
  const doneLines = useAppSelector((state) => suggestDoneLines(selectLines(state, note.noteId), typedText), shallowEqual);
  return (
    <ChipGroup>
      {doneLines.map((line) => (
        <NoteChip
          key={line.id}
          icon={ArrowUturnLeftIcon}
          label={line.text}
          accessibleName={t("editor.reuseLine", { text: line.text })}
          colour={note.colour}
          onPress={() => onAccept(line)}
        />
      ))}
    </ChipGroup>
  );
}
