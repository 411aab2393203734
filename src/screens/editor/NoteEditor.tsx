import { useMemo, useState } from "react";

import { NoteSurface } from "@/components/notes/NoteSurface";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { NoteColour } from "@/domain/notes/note";
import type { ReminderTarget } from "@/domain/reminders/reminder";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";

import { ChecklistEditor } from "./checklist/ChecklistEditor";
import { ChecklistToggle } from "./ChecklistToggle";
import type { EditedNote } from "./editedNote";
import { EditorMenu } from "./EditorMenu";
import { EditorToolbar } from "./EditorToolbar";
import { StoredReminderSheet } from "./StoredReminderSheet";
import { TextEditor } from "./TextEditor";

interface NoteEditorProps {
  noteId: string;
  colour: NoteColour;
  isChecklist: boolean;
  focusedLineId?: string;
  onDelete: () => void;
}

export function NoteEditor({ noteId, colour, isChecklist, focusedLineId, onDelete }: NoteEditorProps) {
  const [reminderTarget, setReminderTarget] = useState<ReminderTarget | null>(null);

  const note = useMemo<EditedNote>(() => {
    function openReminderSheet(lineId: string | null): void {
      flushAllAutosaves();
      setReminderTarget({ noteId, lineId });
    }
    return { noteId, colour, openReminderSheet };
  }, [noteId, colour]);

  const header = (
    <ScreenHeader>
      <ChecklistToggle noteId={noteId} isChecklist={isChecklist} />
      <EditorMenu noteId={noteId} isChecklist={isChecklist} />
    </ScreenHeader>
  );

  // The reorderable list has its own scroll view, so a checklist shrinks above the keyboard. Text scrolls under it.
  return (
    <Screen avoidsKeyboard={isChecklist} header={header} footer={<EditorToolbar note={note} onDelete={onDelete} />}>
      <NoteSurface colour={colour}>
        {isChecklist ? <ChecklistEditor note={note} initialLineId={focusedLineId} /> : <TextEditor note={note} />}
      </NoteSurface>
      {reminderTarget && (
        <StoredReminderSheet target={reminderTarget} isChecklist={isChecklist} onClosed={() => setReminderTarget(null)} />
      )}
    </Screen>
  );
}
