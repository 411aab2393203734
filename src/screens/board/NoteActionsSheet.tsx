import { useTranslation } from "react-i18next";

import { ColourPicker } from "@/components/notes/ColourPicker";
import { SquaresPlusIcon, TrashIcon } from "@/components/ui/icons";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { getNoteSummary } from "@/domain/notes/noteText";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectLines } from "@/store/notes/noteSelectors";
import { deleteNote, editNote } from "@/store/notes/noteThunks";
import { colours } from "@/theme";

interface NoteActionsSheetProps {
  noteId: string;
  onPin: (noteId: string) => void;
  onClosed: () => void;
}

export function NoteActionsSheet({ noteId, onPin, onClosed }: NoteActionsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // `selectNote` would hide the note while the sheet closes after Delete.
  const note = useAppSelector((state) => state.notes.byId.get(noteId));
  const lines = useAppSelector((state) => selectLines(state, noteId));
  if (!note) return null;

  const items = [
    { icon: SquaresPlusIcon, label: t("widgets.pin"), onPress: () => onPin(noteId) },
    { icon: TrashIcon, label: t("common.delete"), colour: colours.danger, onPress: () => dispatch(deleteNote(noteId)) },
  ];
  return (
    <MenuSheet title={getNoteSummary(note, lines) || t("board.card.options")} items={items} onClosed={onClosed}>
      <ColourPicker selectedColour={note.colour} onSelect={(colour) => dispatch(editNote(noteId, { colour }))} />
    </MenuSheet>
  );
}
