import { useTranslation } from "react-i18next";

import { Chip, ChipScroller } from "@/components/ui/Chip";
import { NOTE_FILTERS, type NoteFilter } from "@/store/notes/noteListSelectors";

interface FilterChipsProps {
  noteCount: number;
  selectedFilter: NoteFilter;
  onSelect: (filter: NoteFilter) => void;
}

export function FilterChips({ noteCount, selectedFilter, onSelect }: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {NOTE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`board.filters.${filter}`, { count: noteCount })}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipScroller>
  );
}
