import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTakeoutContents, createZip } from "~/test/fixtures/archives";
import { createTestServices } from "~/test/support/createTestServices";
import { pressControl, renderApp, runAndSettle } from "~/test/support/renderApp";

async function renderImportScreen(contents = createTakeoutContents()) {
  const services = await createTestServices();
  services.fileDialogs.pickedContent = createZip(contents);
  const { store } = await renderApp(services, "/settings");
  await pressControl(/^Import/);
  return { services, getNoteCount: () => store.getState().notes.orderedIds.length };
}

/** Holds the next call of `service[methodName]` until the returned function is called. */
function deferNextCall(service, methodName) {
  const callMethod = service[methodName].bind(service);
  let resumeCall;
  const resumption = new Promise((resolve) => (resumeCall = resolve));
  jest.spyOn(service, methodName).mockImplementationOnce((...parameters) => resumption.then(() => callMethod(...parameters)));
  return resumeCall;
}

it("shows what will be added and left out before it changes anything", async () => {
  const { getNoteCount } = await renderImportScreen();

  await pressControl("Choose a file");

  expect(screen.getByText("3 new notes")).toBeOnTheScreen();
  expect(screen.getByText("Recipes.json")).toBeOnTheScreen();
  expect(getNoteCount()).toBe(0);
});

it("imports archived notes when the user agrees, and then finds nothing new", async () => {
  const { getNoteCount } = await renderImportScreen();
  await pressControl("Choose a file");

  await pressControl("Yes, add to the board", "radio");
  await pressControl("Import");
  await pressControl("Choose another file");

  expect(getNoteCount()).toBe(4);
  expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();
});

it("names the entry that caused a refusal", async () => {
  await renderImportScreen({ "../notes.json": "" });

  await pressControl("Choose a file");

  expect(screen.getByText(/outside its own folder: \.\.\/notes.json/)).toBeOnTheScreen();
});

it("deletes the copied archive when the preview is cancelled", async () => {
  const { services } = await renderImportScreen();
  await pressControl("Choose a file");

  await pressControl("Cancel");

  expect(services.files.listFiles("staging")).toEqual([]);
});

it("cancels on Back during work and stays on the screen", async () => {
  const { services, getNoteCount } = await renderImportScreen();
  await pressControl("Choose a file");
  const resumeExtraction = deferNextCall(services.archives, "extractEntries");
  await pressControl("Import");
  expect(screen.getByText("Copying recordings")).toBeOnTheScreen();

  await runAndSettle(() => router.back());
  await runAndSettle(resumeExtraction);

  expect(screen.getByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
  expect(getNoteCount()).toBe(0);
  expect([...services.files.listFiles("staging"), ...services.files.listFiles("audio")]).toEqual([]);
});

it("ignores Back while the notes are being saved", async () => {
  const { services } = await renderImportScreen();
  await pressControl("Choose a file");
  const resumeWrite = deferNextCall(services.files, "writeText");
  await pressControl("Import");

  await runAndSettle(() => router.back());
  await runAndSettle(resumeWrite);

  expect(screen.getByText("Import finished")).toBeOnTheScreen();
});
