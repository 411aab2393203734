import * as v from "valibot";

import { type ChecklistLine, checklistLineSchema } from "@/domain/checklist/checklistLine";
import { type Note, noteSchema } from "@/domain/notes/note";
import { type Reminder, reminderSchema } from "@/domain/reminders/reminder";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/settings/settings";
import { type WidgetBinding, widgetBindingSchema } from "@/domain/widget/widgetBinding";

export interface DocumentData {
  lines: ChecklistLine[];
  notes: Note[];
  reminders: Reminder[];
  widgetBindings: WidgetBinding[];
  settings: Settings;
}

export type DocumentName = keyof DocumentData;

/**
 * In write order. Text moves from the capture draft to a note and from a note to its lines, so writing each destination
 * before its source means that a crash between two writes loses no text.
 */
export const DOCUMENT_NAMES: readonly DocumentName[] = ["lines", "notes", "reminders", "widgetBindings", "settings"];

export interface StoredDocument<Name extends DocumentName> {
  /** The latest native event that `data` reflects. */
  lastAppliedEventId: string | null;
  data: DocumentData[Name];
}

export type StoredDocuments = { [Name in DocumentName]: StoredDocument<Name> };

interface DocumentDefinition<Data> {
  fileName: string;
  dataSchema: v.GenericSchema<unknown, Data>;
  emptyData: Data;
}

export const DOCUMENT_DEFINITIONS: { [Name in DocumentName]: DocumentDefinition<DocumentData[Name]> } = {
  lines: { fileName: "lines.json", dataSchema: v.array(checklistLineSchema), emptyData: [] },
  notes: { fileName: "notes.json", dataSchema: v.array(noteSchema), emptyData: [] },
  reminders: { fileName: "reminders.json", dataSchema: v.array(reminderSchema), emptyData: [] },
  widgetBindings: { fileName: "widget-bindings.json", dataSchema: v.array(widgetBindingSchema), emptyData: [] },
  settings: { fileName: "settings.json", dataSchema: settingsSchema, emptyData: DEFAULT_SETTINGS },
};

export function createEmptyDocument<Name extends DocumentName>(name: Name): StoredDocument<Name> {
  return { lastAppliedEventId: null, data: DOCUMENT_DEFINITIONS[name].emptyData };
}

export function getDocumentPaths(name: DocumentName) {
  const { fileName } = DOCUMENT_DEFINITIONS[name];
  return { targetPath: fileName, temporaryPath: `${fileName}.tmp`, previousPath: `${fileName}.previous` };
}
