import { FakeFileStore } from "~/test/fakes/FakeFileStore";

import { writeDocument } from "./writeDocument";

/** Writes one version for each of `eventIds`, and returns the `lastAppliedEventId` in each file. */
async function writeVersions(eventIds) {
  const files = new FakeFileStore();
  for (const lastAppliedEventId of eventIds) await writeDocument(files, "notes", { lastAppliedEventId, data: [] });
  return Object.fromEntries([...files.contents].map(([path, text]) => [path, JSON.parse(text).lastAppliedEventId]));
}

it("keeps the empty document as the version before the first write", async () => {
  expect(await writeVersions(["first"])).toEqual({ "notes.json": "first", "notes.json.previous": null });
});

it("keeps the replaced version and no temporary file", async () => {
  expect(await writeVersions(["first", "second", "third"])).toEqual({ "notes.json": "third", "notes.json.previous": "second" });
});
