import { createNoteFixture } from "~/test/fixtures/records";

import { parseDocument, serializeDocument } from "./documentFormat";

it("parses what it serialises", () => {
  const document = { lastAppliedEventId: "event-1", data: [createNoteFixture({ body: 'a "quote"\n😀\ud83d' })] };

  expect(parseDocument("notes", serializeDocument(document))).toEqual({ status: "valid", document });
});

it.each(["", "null", "[]", "\0\0", '{"data":[]}', '{"schemaVersion":1,"data":[]}'])("reports %j as damaged", (text) => {
  expect(parseDocument("notes", text)).toEqual({ status: "damaged" });
});

it.each([{ colour: "black" }, { createdAt: "yesterday" }, { title: null }])("reports a note with %j as damaged", (fields) => {
  const text = serializeDocument({ lastAppliedEventId: null, data: [createNoteFixture(fields)] });

  expect(parseDocument("notes", text)).toEqual({ status: "damaged" });
});

it("reports a newer schemaVersion whatever its other fields are", () => {
  expect(parseDocument("notes", '{"schemaVersion":2}')).toEqual({ status: "newerVersion" });
});
