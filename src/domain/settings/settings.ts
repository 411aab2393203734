import * as v from "valibot";

import { NOTE_COLOURS } from "@/domain/notes/note";
import { timestampSchema } from "@/domain/time/timestamp";

/** Three bundled tones, and "system" for the phone's default alarm sound. */
export const ALARM_SOUNDS = ["chime", "pulse", "sunrise", "system"] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const settingsSchema = v.object({
  defaultColour: v.picklist(NOTE_COLOURS),
  alarmSound: v.picklist(ALARM_SOUNDS),
  lastPermissionPromptAt: v.nullable(timestampSchema),
  /** Unsent Quick capture text. */
  captureDraft: v.string(),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultColour: "yellow",
  alarmSound: "chime",
  lastPermissionPromptAt: null,
  captureDraft: "",
};
