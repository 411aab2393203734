import { useCallback, useState } from "react";
import { shallowEqual } from "react-redux";

import { NoteGrid } from "@/components/notes/NoteGrid";
import { Screen } from "@/components/Screen";
import { useWidgetPinning } from "@/components/widgets/useWidgetPinning";
import { useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { openNote } from "@/navigation/routes";
import { type NoteFilter, selectFilteredNoteIds } from "@/store/notes/noteListSelectors";
import { selectNoteIds } from "@/store/notes/noteSelectors";

import { AdBanner } from "./AdBanner";
import { BoardEmptyState } from "./BoardEmptyState";
import { BoardHeader } from "./BoardHeader";
import { CaptureBar } from "./CaptureBar";
import { FilterChips } from "./FilterChips";
import { NoteActionsSheet } from "./NoteActionsSheet";

export function BoardScreen() {
  const { haptics } = useServices();
  const { pinNote, manualPinSheet } = useWidgetPinning();
  const [selectedFilter, setSelectedFilter] = useState<NoteFilter>("all");
  const [sheetNoteId, setSheetNoteId] = useState<string | null>(null);
  const noteCount = useAppSelector((state) => selectNoteIds(state).length);
  const filter = noteCount === 0 ? "all" : selectedFilter;
  const noteIds = useAppSelector((state) => selectFilteredNoteIds(state, filter), shallowEqual);

  const openActionsSheet = useCallback(
    (noteId: string) => {
      haptics.playEffect("dragStart");
      setSheetNoteId(noteId);
    },
    [haptics],
  );

  const footer = (
    <>
      <CaptureBar onCaptureStart={() => setSelectedFilter("all")} />
      <AdBanner />
    </>
  );

  return (
    <Screen isFullWidth header={<BoardHeader hasNotes={noteCount > 0} />} footer={footer}>
      {noteCount > 0 && <FilterChips noteCount={noteCount} selectedFilter={filter} onSelect={setSelectedFilter} />}
      {noteIds.length === 0 ? (
        <BoardEmptyState filter={filter} />
      ) : (
        <NoteGrid key={filter} noteIds={noteIds} onPress={openNote} onLongPress={openActionsSheet} />
      )}
      {sheetNoteId !== null && <NoteActionsSheet noteId={sheetNoteId} onPin={pinNote} onClosed={() => setSheetNoteId(null)} />}
      {manualPinSheet}
    </Screen>
  );
}
