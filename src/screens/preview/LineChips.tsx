import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NoteChip } from "@/components/notes/NoteChip";
import { ChipGroup } from "@/components/ui/Chip";
import { ChevronDownIcon, PlusIcon } from "@/components/ui/icons";
import { type LineContent, MAX_LINE_COUNT } from "@/domain/checklist/checklistLine";
import type { NoteColour } from "@/domain/notes/note";
import { useAppDispatch } from "@/hooks/useAppStore";
import { showLineLimitToast } from "@/store/lines/lineThunks";

import { LineChip } from "./LineChip";

const PAGE_SIZE = 30;
const BLANK_LINE = { text: "", done: false };

interface LineChipsProps {
  lines: LineContent[];
  colour: NoteColour;
  onChange: (lines: LineContent[]) => void;
}

/** A removed line becomes blank and is hidden, so that the index of every other line stays valid. */
export function LineChips({ lines, colour, onChange }: LineChipsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = lines.length - visibleCount;

  function setLineText(lineIndex: number, text: string): void {
    onChange(lines.map((line, index) => (index === lineIndex ? { ...line, text } : line)));
  }

  function addLine(): void {
    if (lines.length >= MAX_LINE_COUNT) {
      dispatch(showLineLimitToast());
      return;
    }
    onChange([...lines, BLANK_LINE]);
    setEditedIndex(lines.length);
    setVisibleCount(visibleCount + 1);
  }

  return (
    <ChipGroup>
      {lines.slice(0, visibleCount).map((line, index) => (
        <LineChip
          key={index}
          line={line}
          colour={colour}
          isEditing={index === editedIndex}
          onEditStart={() => setEditedIndex(index)}
          onEditEnd={() => setEditedIndex(null)}
          onEnter={() => (index === lines.length - 1 && line.text.trim() !== "" ? addLine() : setEditedIndex(null))}
          onChangeText={(text) => setLineText(index, text)}
        />
      ))}
      {hiddenCount > 0 ? (
        <NoteChip
          icon={ChevronDownIcon}
          label={t("capture.preview.moreLines", { count: hiddenCount })}
          colour={colour}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : (
        <NoteChip icon={PlusIcon} label={t("editor.addLine")} colour={colour} onPress={addLine} />
      )}
    </ChipGroup>
  );
}
