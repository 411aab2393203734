import * as v from "valibot";

import { type Timestamp, timestampSchema } from "@/domain/time/timestamp";

export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_RECORDING_DURATION_SEC = 300;

export const NOTE_COLOURS = ["yellow", "pink", "blue", "green", "lavender", "peach"] as const;
export type NoteColour = (typeof NOTE_COLOURS)[number];

export const noteSchema = v.object({
  id: v.string(),
  title: v.string(),
  /** Empty while `isChecklist` is true. */
  body: v.string(),
  isChecklist: v.boolean(),
  colour: v.picklist(NOTE_COLOURS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Relative to the documents directory. */
  audioPath: v.nullable(v.string()),
  audioDurationSec: v.nullable(v.number()),
  deleted: v.boolean(),
});
export type Note = v.InferOutput<typeof noteSchema>;

/** `extension` has no leading dot. */
export function createAudioPath(fileId: string, extension: string): string {
  return `audio/${fileId}.${extension}`;
}

export function getAudioExtension(audioPath: string): string {
  return audioPath.slice(audioPath.lastIndexOf(".") + 1);
}

export function createEmptyNote(id: string, colour: NoteColour, createdAt: Timestamp): Note {
  return {
    id,
    title: "",
    body: "",
    isChecklist: false,
    colour,
    createdAt,
    updatedAt: createdAt,
    audioPath: null,
    audioDurationSec: null,
    deleted: false,
  };
}
