import type { DeviceServices } from "@/services/DeviceServices";

import type { NoteChange } from "./actions";

export function createNoteChange(noteId: string, { clock }: DeviceServices): NoteChange {
  return { noteId, timestamp: clock.getNow().toISOString() };
}
