import * as v from "valibot";

import { DOCUMENT_DEFINITIONS, type DocumentName, type StoredDocument } from "./documents";

export const CURRENT_SCHEMA_VERSION = 1;

/** The only part of the format that every future version keeps. */
const versionedJsonSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ schemaVersion: v.number() }));

export type ParsedDocument<Name extends DocumentName> =
  { status: "valid"; document: StoredDocument<Name> } | { status: "damaged" | "newerVersion" };

export function serializeDocument({ lastAppliedEventId, data }: StoredDocument<DocumentName>): string {
  return JSON.stringify({ schemaVersion: CURRENT_SCHEMA_VERSION, lastAppliedEventId, data });
}

export function parseDocument<Name extends DocumentName>(name: Name, text: string): ParsedDocument<Name> {
  const json = v.safeParse(versionedJsonSchema, text);
  if (!json.success) return { status: "damaged" };
  if (json.output.schemaVersion > CURRENT_SCHEMA_VERSION) return { status: "newerVersion" };
  const lastAppliedEventId = v.safeParse(v.nullable(v.string()), json.output.lastAppliedEventId);
  const data = v.safeParse(DOCUMENT_DEFINITIONS[name].dataSchema, json.output.data, { abortEarly: true });
  if (!lastAppliedEventId.success || !data.success) return { status: "damaged" };
  return { status: "valid", document: { lastAppliedEventId: lastAppliedEventId.output, data: data.output } };
}
