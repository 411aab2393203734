import * as v from "valibot";

import type { LineContent } from "@/domain/checklist/checklistLine";
import type { NoteColour } from "@/domain/notes/note";
import { getNonBlankRows, joinRows, splitRows } from "@/domain/text/rows";
import { type Timestamp, toTimestamp } from "@/domain/time/timestamp";

import { parseJsonText } from "./parseJsonText";

const MICROSECONDS_PER_MILLISECOND = 1_000;
/** A later instant has more than four year digits, and would not sort as a `Timestamp`. */
const MAX_EPOCH_MS = Date.UTC(9999, 11, 31);
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

const COLOURS_BY_KEEP_NAME = new Map<string, NoteColour>([
  ["YELLOW", "yellow"],
  ["RED", "pink"],
  ["PINK", "pink"],
  ["ORANGE", "peach"],
  ["BROWN", "peach"],
  ["GREEN", "green"],
  ["TEAL", "green"],
  ["BLUE", "blue"],
  ["CERULEAN", "blue"],
  ["PURPLE", "lavender"],
]);

const textSchema = v.nullish(v.string(), "");
const flagSchema = v.nullish(v.boolean(), false);
/** Converts microseconds to milliseconds. */
const instantSchema = v.nullish(
  v.pipe(
    v.number(),
    v.transform((microseconds) => Math.floor(microseconds / MICROSECONDS_PER_MILLISECOND)),
    v.minValue(0),
    v.maxValue(MAX_EPOCH_MS),
  ),
);

const keepJsonSchema = v.pipe(
  v.object({
    title: textSchema,
    textContent: textSchema,
    listContent: v.nullish(v.array(v.object({ text: textSchema, isChecked: flagSchema }))),
    color: textSchema,
    createdTimestampUsec: instantSchema,
    userEditedTimestampUsec: instantSchema,
    isTrashed: flagSchema,
    isArchived: flagSchema,
    attachments: v.nullish(v.array(v.object({ filePath: textSchema, mimetype: textSchema })), []),
    annotations: v.nullish(v.array(v.object({ url: textSchema })), []),
  }),
  // These two fields distinguish a note from the JSON of other Google products.
  v.check((json) => typeof (json.createdTimestampUsec ?? json.userEditedTimestampUsec) === "number"),
);
type KeepJson = v.InferOutput<typeof keepJsonSchema>;

/** The whole text of one Keep note. `splitOversizedNote` applies the note limits. */
export interface KeepNote {
  /** Derived from the creation time and the content, so every import of the note gives the same id. */
  id: string;
  title: string;
  body: string;
  isChecklist: boolean;
  lines: LineContent[];
  /** Null stands for the user's default colour. */
  colour: NoteColour | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  isTrashed: boolean;
  isArchived: boolean;
  /** The first audio attachment. The archive entry can have another extension. */
  audioFileName: string | null;
  omittedAttachmentCount: number;
}

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}

function createOpenLine(text: string): LineContent {
  return { text, done: false };
}

function getMissingUrls({ title, textContent, listContent, annotations }: KeepJson): string[] {
  const noteText = [title, textContent, ...(listContent ?? []).map(({ text }) => text)].join("\n");
  return [...new Set(annotations.map(({ url }) => joinRows(url)))].filter((url) => !noteText.includes(url));
}

function getContent(json: KeepJson): Pick<KeepNote, "body" | "isChecklist" | "lines"> {
  const urls = getMissingUrls(json);
  if (!json.listContent) {
    const rows = json.textContent.trim() === "" ? [] : splitRows(json.textContent);
    return { body: [...rows, ...urls].join("\n"), isChecklist: false, lines: [] };
  }
  const lines = [
    ...getNonBlankRows(json.textContent).map(createOpenLine),
    ...json.listContent.map(({ text, isChecked }) => ({ text: joinRows(text), done: isChecked })),
    ...urls.map(createOpenLine),
  ];
  return { body: "", isChecklist: true, lines: lines.filter(({ text }) => text !== "") };
}

/** Reads one JSON file of a Google Takeout archive. Returns null when it is malformed or is not a Keep note. */
export function parseKeepNote(json: string): KeepNote | null {
  const keepJson = parseJsonText(keepJsonSchema, json);
  if (!keepJson) return null;
  const { attachments, isTrashed, isArchived } = keepJson;
  const title = joinRows(keepJson.title);
  const content = getContent(keepJson);
  const createdAtMs = keepJson.createdTimestampUsec || keepJson.userEditedTimestampUsec || 0;
  const audioFileName = attachments.find(({ mimetype }) => mimetype.startsWith("audio/"))?.filePath ?? null;
  const contentHash = hashText(JSON.stringify([title, content.body, content.lines.map(({ text }) => text), audioFileName]));
  return {
    id: `keep-${createdAtMs}-${contentHash.toString(16)}`,
    title,
    ...content,
    colour: COLOURS_BY_KEEP_NAME.get(keepJson.color) ?? null,
    createdAt: toTimestamp(createdAtMs),
    updatedAt: toTimestamp(keepJson.userEditedTimestampUsec || createdAtMs),
    isTrashed,
    isArchived,
    audioFileName,
    omittedAttachmentCount: attachments.length - (audioFileName === null ? 0 : 1),
  };
}
