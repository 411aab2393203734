import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { createKeepJson, createTakeoutContents, createZip } from "~/test/fixtures/archives";
import { startBackupProcess } from "~/test/support/startBackupProcess";

const TAKEOUT_ZIP = createZip(createTakeoutContents());
const WITH_ARCHIVED = { confirmImport: async () => ({ includesArchived: true }) };

it("imports text, lines, colours and audio", async () => {
  const { services, store, runImport, getNotes } = await startBackupProcess({
    settings: { ...DEFAULT_SETTINGS, defaultColour: "peach" },
  });

  await runImport(TAKEOUT_ZIP);

  const [voiceNote, textNote, checklist] = getNotes();
  expect([...services.files.readBytes(voiceNote.audioPath)]).toEqual([1, 2, 3]);
  expect(textNote).toMatchObject({ title: "Café", body: "Open until six", colour: "peach" });
  expect(checklist).toMatchObject({ title: "Camping", isChecklist: true, colour: "green" });
  expect(store.getState().lines.get(checklist.id)).toMatchObject([
    { text: "Tent", done: false },
    { text: "Stove", done: true },
  ]);
});

it.each([
  ["a Takeout archive", createTakeoutContents()],
  ["a translated directory", createTakeoutContents("Takeout/Google Notizen")],
  ["macOS metadata", { ...createTakeoutContents(), "__MACOSX/Takeout/Keep/._Café.json": "\0" }],
  ["other products", { "Takeout/Tasks/Tasks.json": '{"title":"x"}', "Takeout/Fit/a.json": "{", ...createTakeoutContents() }],
])("counts what is added and left out with %s", async (_description, contents) => {
  const { runImport } = await startBackupProcess();

  const { summary } = await runImport(createZip(contents));

  expect(summary).toMatchObject({
    additionCounts: { newNotes: 3, recordings: 1 },
    omissionCounts: { archivedNotes: 1, trashedNotes: 1, attachments: 1 },
    unreadableFileNames: ["Recipes.json"],
  });
});

it("imports archived notes on request", async () => {
  const { runImport, getNotes } = await startBackupProcess();

  await runImport(TAKEOUT_ZIP, WITH_ARCHIVED);

  expect(getNotes().map(({ title }) => title)).toEqual(["Old flat", "Tune", "Café", "Camping"]);
});

it("adds nothing on a second import", async () => {
  const { runImport, takeSnapshot } = await startBackupProcess();
  await runImport(TAKEOUT_ZIP, WITH_ARCHIVED);
  const snapshot = takeSnapshot();

  const { summary } = await runImport(TAKEOUT_ZIP, WITH_ARCHIVED);

  expect(summary.omissionCounts.existingNotes).toBe(4);
  expect(takeSnapshot()).toEqual(snapshot);
});

it("counts a note that has only an image as empty", async () => {
  const { runImport } = await startBackupProcess();
  const json = createKeepJson({ title: "", attachments: [{ filePath: "a.png", mimetype: "image/png" }] });

  const { summary } = await runImport(createZip({ "a.json": json }));

  expect(summary).toMatchObject({ additionCounts: { newNotes: 0 }, omissionCounts: { emptyNotes: 1 } });
});

it("extracts no image or HTML, and only ten JSON files of another product", async () => {
  const { services, runImport } = await startBackupProcess();
  const extractEntries = jest.spyOn(services.archives, "extractEntries");
  const photoContents = Object.fromEntries(Array.from({ length: 50 }, (_, index) => [`Takeout/Photos/${index}.json`, "{}"]));

  await runImport(createZip({ ...photoContents, ...createTakeoutContents() }));

  const extractedPaths = extractEntries.mock.calls.flatMap(([, entries]) => entries.map(({ path }) => path));
  expect(extractedPaths.filter((path) => /\.(jpg|html)$/.test(path))).toEqual([]);
  expect(extractedPaths.filter((path) => path.includes("Photos"))).toHaveLength(10);
});
