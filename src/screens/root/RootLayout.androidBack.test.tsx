import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createReminderFixture } from "~/test/fixtures/records";
import { createChecklistDocuments, NOTE_URL } from "~/test/support/checklistEditor";
import {
  captureText,
  getControlNames,
  getWindowTitle,
  launchApp,
  longPressControl,
  pressAndroidBack,
  pressControl,
} from "~/test/support/renderApp";

const DOCUMENTS = { ...createChecklistDocuments(), reminders: [createReminderFixture({ lineId: "milk" })] };

it.each([
  ["Groceries", "/", () => longPressControl(/^Groceries/)],
  ["Colour", NOTE_URL, () => pressControl("Colour")],
  ["Remind me", NOTE_URL, () => pressControl("Remind")],
  ["More options", NOTE_URL, () => pressControl("More options")],
  ["Turn Checklist off?", NOTE_URL, () => pressControl("Checklist", "switch")],
  ["Add the widget by hand", NOTE_URL, () => pressControl("Home screen")],
])("closes only the sheet %j, and changes no file", async (sheetTitle, initialUrl, openSheet) => {
  const { services } = await launchApp(DOCUMENTS, initialUrl);
  services.widgets.state.update({ canPin: false });
  const initialButtonNames = getControlNames("button");
  const initialContents = new Map(services.files.contents);
  await openSheet();
  expect(getWindowTitle()).toBe(sheetTitle);

  await pressAndroidBack();

  expect(getControlNames("button")).toEqual(initialButtonNames);
  expect(services.files.contents).toEqual(initialContents);
});

it.each([NOTE_URL, "/note/unknown", "/capture", "/search", "/settings", "/voice", "/widget/1"])(
  "returns from %s to the Board",
  async (initialUrl) => {
    await launchApp(DOCUMENTS, initialUrl);
    expect(screen.queryByRole("heading", { name: "Notes" })).toBeNull();

    await pressAndroidBack();

    expect(getWindowTitle()).toBe("Notes");
  },
);

it("exits the app from the Board after a capture is confirmed", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  await launchApp();
  await captureText("buy stamps");
  await pressControl("Confirm");

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
