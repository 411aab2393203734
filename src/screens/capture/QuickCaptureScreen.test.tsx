import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import {
  advanceTime,
  captureText,
  enterText,
  getWindowTitle,
  launchApp,
  pressAndroidBack,
  pressControl,
  renderApp,
  runAndSettle,
} from "~/test/support/renderApp";

it.each(["New note", "Jot something down…"])("opens with the keyboard from %j", async (controlName) => {
  await launchApp();

  await pressControl(controlName);

  expect(getWindowTitle()).toBe("New note");
  expect(Keyboard.isVisible()).toBe(true);
});

it("disables Save while the text is blank", async () => {
  await launchApp({}, "/capture");

  await enterText("Note text", " \n ");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it.each([
  ["checklist:", "milk, eggs", "checklist: milk, eggs"],
  ["checklist:", "checklist: milk", "checklist: milk"],
  ["remind me at", "call Mum", "call Mum remind me at "],
  ["alarm at", "", "alarm at "],
])("the %j chip turns %j into %j", async (chipName, typedText, expectedText) => {
  await launchApp({}, "/capture");
  await enterText("Note text", typedText);

  await pressControl(chipName);

  expect(screen.getByLabelText("Note text")).toHaveProp("value", expectedText);
});

describe("draft", () => {
  it.each([
    ["the Back button", () => pressControl("Back")],
    ["Android Back", pressAndroidBack],
  ])("is shown with the keyboard after %s leaves the preview", async (_description, leavePreview) => {
    await launchApp();
    await captureText("buy stamps");
    expect(Keyboard.isVisible()).toBe(false);

    await leavePreview();

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("buy stamps");
    expect(Keyboard.isVisible()).toBe(true);
  });

  it("survives closing Quick capture before the autosave", async () => {
    await launchApp({}, "/capture");
    await enterText("Note text", "buy stamps");

    await pressAndroidBack();
    await pressControl("New note");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("buy stamps");
  });

  it.each([
    ["after the autosave", () => advanceTime(600)],
    ["in the background, where no timer runs", ({ lifecycle }) => runAndSettle(() => lifecycle.setActive(false), 0)],
  ])("survives process death %s", async (_description, triggerSave) => {
    const { services, killProcess } = await launchApp({}, "/capture");
    await enterText("Note text", "buy stamps");
    await triggerSave(services);

    await killProcess();
    await renderApp(services);
    await pressControl("New note");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("buy stamps");
  });

  it.each(["Confirm", "Save as plain text", "Cancel"])("is cleared by %s", async (buttonName) => {
    await launchApp();
    await captureText("buy stamps");

    await pressControl(buttonName);
    await pressControl("New note");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("");
  });
});
