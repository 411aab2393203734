import { fireEvent, screen } from "@testing-library/react-native";

import { createNoteFixture } from "~/test/fixtures/records";
import { NOTE_URL } from "~/test/support/checklistEditor";
import {
  advanceTime,
  enterText,
  getCardNames,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

/** Opens a text note. `getSavedNote` reads the store, because an input looks the same before and after an autosave. */
async function openEditor() {
  const app = await launchApp({ notes: [createNoteFixture({ title: "Plumber", body: "old" })] }, NOTE_URL);
  return { ...app, getSavedNote: () => app.store.getState().notes.byId.get("note-1") };
}

describe("autosave", () => {
  it("runs 500 ms after the last edit", async () => {
    const { getSavedNote } = await openEditor();
    await enterText("Note", "ne");
    await advanceTime(300);

    await enterText("Note", "new");
    await advanceTime(499);
    expect(getSavedNote().body).toBe("old");
    await advanceTime(1);

    expect(getSavedNote().body).toBe("new");
  });

  it("runs after 2 s of continuous typing", async () => {
    const { getSavedNote } = await openEditor();
    const savedBodies = [];

    for (const text of ["a", "ab", "abc", "abcd", "abcde"]) {
      await enterText("Note", text);
      await advanceTime(400);
      savedBodies.push(getSavedNote().body);
    }

    expect(savedBodies).toEqual(["old", "old", "old", "old", "abcde"]);
  });

  it("runs when the input loses the focus", async () => {
    const { getSavedNote } = await openEditor();
    await enterText("Title", "Electrician");

    await fireEvent(screen.getByLabelText("Title"), "blur");

    expect(getSavedNote().title).toBe("Electrician");
  });

  it.each([
    ["the Back button", () => pressControl("Back")],
    ["Android Back", pressAndroidBack],
  ])("runs when %s closes the editor", async (_description, closeEditor) => {
    await openEditor();
    await enterText("Note", "new");

    await closeEditor();

    expect(getCardNames()).toEqual(["Plumber, new"]);
  });

  it("writes without a timer when the app leaves the foreground", async () => {
    const { services, killProcess } = await openEditor();
    await enterText("Note", "new");

    await runAndSettle(() => services.lifecycle.setActive(false), 0);
    await killProcess();
    await renderApp(services);

    expect(getCardNames()).toEqual(["Plumber, new"]);
  });
});

it("keeps a note whose title and body are emptied", async () => {
  await openEditor();

  await enterText("Title", "");
  await enterText("Note", "");
  await pressControl("Back");

  expect(getCardNames()).toEqual(["Empty note"]);
});

it.each([
  ["Title", 200, "A title holds up to 200 characters"],
  ["Note", 20_000, "A note holds up to 20,000 characters"],
])("%s accepts %i characters, and refuses one more with a message", async (inputLabel, maxLength, expectedMessage) => {
  await openEditor();
  await enterText(inputLabel, "a".repeat(maxLength));
  expect(screen.queryByRole("alert")).toBeNull();

  await enterText(inputLabel, "a".repeat(maxLength + 1));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(inputLabel).props.value).toHaveLength(maxLength);
});

it("replaces line breaks in a pasted title with spaces", async () => {
  await openEditor();

  await enterText("Title", "Call\r\nMum");

  expect(screen.getByLabelText("Title")).toHaveProp("value", "Call Mum");
});
