import * as v from "valibot";

import { checklistLineSchema } from "@/domain/checklist/checklistLine";
import { noteSchema } from "@/domain/notes/note";
import { reminderSchema } from "@/domain/reminders/reminder";
import { type Settings, settingsSchema } from "@/domain/settings/settings";
import { type Timestamp, timestampSchema, toTimestamp } from "@/domain/time/timestamp";

import { ImportError } from "./ImportError";
import type { NoteBundle } from "./importSource";
import { parseJsonText } from "./parseJsonText";

const FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = "stickler-backup.json";

/** The estimated JSON length at which a part ends. It bounds the time for which one part blocks the JavaScript thread. */
const TARGET_PART_LENGTH = 100_000;
/** The approximate JSON length of a record without its text. */
const RECORD_OVERHEAD_LENGTH = 200;

/** Ids become object keys, route parameters and parts of URIs. */
const idSchema = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,128}$/),
  v.check((id) => !(id in Object.prototype)),
);

/** Converts any offset and precision to the form of `Timestamp`, which has a four-digit year. */
const normalizedTimestampSchema = v.pipe(
  timestampSchema,
  v.isoTimestamp(),
  v.transform((text) => toTimestamp(Date.parse(text))),
  v.regex(/^\d/),
);

const bundleSchema = v.object({
  note: v.object({
    ...noteSchema.entries,
    id: idSchema,
    createdAt: normalizedTimestampSchema,
    updatedAt: normalizedTimestampSchema,
    audioPath: v.nullable(v.pipe(v.string(), v.regex(/^audio\/[\w-]+\.[a-z\d]{1,5}$/i))),
    audioDurationSec: v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0))),
    deleted: v.literal(false),
  }),
  lines: v.array(
    v.object({
      ...checklistLineSchema.entries,
      id: idSchema,
      doneAt: v.nullable(normalizedTimestampSchema),
      position: v.pipe(v.number(), v.safeInteger()),
    }),
  ),
  reminders: v.array(
    v.object({
      ...reminderSchema.entries,
      fireAt: normalizedTimestampSchema,
      snoozeUntil: v.nullable(normalizedTimestampSchema),
    }),
  ),
});

function isBundleConsistent({ note, lines, reminders }: NoteBundle): boolean {
  const hasHiddenBody = note.isChecklist && note.body !== "";
  const hasUniqueLineIds = new Set(lines.map(({ id }) => id)).size === lines.length;
  return !hasHiddenBody && hasUniqueLineIds && [...lines, ...reminders].every(({ noteId }) => noteId === note.id);
}

/** The only field that every future version of the manifest keeps. */
const versionSchema = v.object({ formatVersion: v.number() });

const manifestSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  partCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  settings: v.omit(settingsSchema, ["lastPermissionPromptAt"]),
});

export function getPartPath(partIndex: number): string {
  return `notes/${partIndex + 1}.json`;
}

function estimateJsonLength({ note, lines, reminders }: NoteBundle): number {
  const textLength = lines.reduce((sum, { text }) => sum + text.length, note.title.length + note.body.length);
  return textLength + RECORD_OVERHEAD_LENGTH * (1 + lines.length + reminders.length);
}

export function splitIntoParts(bundles: readonly NoteBundle[]): NoteBundle[][] {
  const parts: NoteBundle[][] = [];
  let startIndex = 0;
  let partLength = 0;
  bundles.forEach((bundle, index) => {
    partLength += estimateJsonLength(bundle);
    if (partLength < TARGET_PART_LENGTH && index < bundles.length - 1) return;
    parts.push(bundles.slice(startIndex, index + 1));
    startIndex = index + 1;
    partLength = 0;
  });
  return parts;
}

export function serializeManifest(partCount: number, settings: Settings, createdAt: Timestamp): string {
  const manifest = v.parse(manifestSchema, { formatVersion: FORMAT_VERSION, partCount, settings });
  return JSON.stringify({ ...manifest, createdAt }, null, 2);
}

export function parseManifest(json: string): v.InferOutput<typeof manifestSchema> {
  const version = parseJsonText(versionSchema, json);
  if (version && version.formatVersion > FORMAT_VERSION) throw new ImportError({ reason: "newerVersion" });
  const manifest = parseJsonText(manifestSchema, json);
  if (!manifest) throw new ImportError({ reason: "damagedEntry", entryPath: MANIFEST_FILE_NAME });
  return manifest;
}

export function parsePart(json: string, entryPath: string): NoteBundle[] {
  const bundles = parseJsonText(v.array(bundleSchema), json);
  if (!bundles?.every(isBundleConsistent)) throw new ImportError({ reason: "damagedEntry", entryPath });
  return bundles;
}
