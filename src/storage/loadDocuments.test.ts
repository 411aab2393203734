import { FakeFileStore } from "~/test/fakes/FakeFileStore";

import { serializeDocument } from "./documentFormat";
import { loadDocuments, quarantineDocument } from "./loadDocuments";

const NOW = new Date(1_000);
const DAMAGED = '{"schemaVer';
const NEWER = '{"schemaVersion":2}';
const [TARGET, TEMPORARY, PREVIOUS] = ["target", "temporary", "previous"].map((lastAppliedEventId) =>
  serializeDocument({ lastAppliedEventId, data: [] }),
);

/** A null text stands for an absent file. */
function createFiles([targetText, temporaryText, previousText]) {
  const textsByPath = { "notes.json": targetText, "notes.json.tmp": temporaryText, "notes.json.previous": previousText };
  return new FakeFileStore(new Map(Object.entries(textsByPath).filter(([, text]) => text !== null)));
}

it.each([
  ["the target first", [TARGET, TEMPORARY, PREVIOUS], "target", []],
  [".tmp when the target is absent", [null, TEMPORARY, PREVIOUS], "temporary", []],
  [".tmp when the target is damaged", [DAMAGED, TEMPORARY, PREVIOUS], "temporary", []],
  [".previous, as a recovery, when the target is damaged", [DAMAGED, null, PREVIOUS], "previous", ["notes"]],
  [".previous, as a recovery, when .tmp is damaged too", [null, DAMAGED, PREVIOUS], "previous", ["notes"]],
  ["a new document when no file exists", [null, null, null], null, []],
  ["a new document when its first write was torn", [null, DAMAGED, null], null, []],
])("loads %s", async (_name, texts, lastAppliedEventId, recoveredNames) => {
  const result = await loadDocuments(createFiles(texts), NOW);

  expect(result).toMatchObject({ documents: { notes: { lastAppliedEventId } }, recoveredNames });
});

it.each([
  ["damaged", "the only file is a damaged target", [DAMAGED, null, null]],
  ["damaged", "the only file is a damaged .previous", [null, null, DAMAGED]],
  ["newerVersion", "the target is newer", [NEWER, null, PREVIOUS]],
  ["newerVersion", ".tmp is newer", [null, NEWER, PREVIOUS]],
])("fails as %s, and changes no file of any document, when %s", async (reason, _name, texts) => {
  const files = createFiles(texts);
  files.contents.set("lines.json", DAMAGED).set("lines.json.previous", PREVIOUS);
  const originalContents = new Map(files.contents);

  await expect(loadDocuments(files, NOW)).rejects.toMatchObject({ failure: { reason, documentName: "notes" } });

  expect(files.contents).toEqual(originalContents);
});

it("fails as unreadable, and not as empty, when a read is rejected", async () => {
  const files = new FakeFileStore();
  jest.spyOn(files, "readText").mockRejectedValueOnce(new Error("EIO"));

  await expect(loadDocuments(files, NOW)).rejects.toMatchObject({ failure: { reason: "unreadable" } });
});

it("quarantines a damaged target and promotes .tmp, which the next write would overwrite", async () => {
  const files = createFiles([DAMAGED, TEMPORARY, null]);

  await loadDocuments(files, NOW);

  expect(Object.fromEntries(files.contents)).toEqual({ "notes.json": TEMPORARY, "notes.json.damaged-1000": DAMAGED });
});

it("quarantines every version of a document and deletes none", async () => {
  const files = createFiles([DAMAGED, null, ""]);

  await quarantineDocument(files, "notes", NOW);

  expect([...files.contents.keys()]).toEqual(["notes.json.damaged-1000", "notes.json.previous.damaged-1000"]);
});
