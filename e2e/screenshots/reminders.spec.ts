import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("new reminder", async ({ app, panel }) => {
  await app.open("sample", "/note/groceries");
  await app.longPress(app.getButton("Edit Oat milk"));
  await saveScreenshot("reminder-new", app.getButton("Set reminder"));
  await app.getButton(/^Time, /).click();
  await panel.systemDialog.getByLabel("Time").fill("09:00");
  await panel.confirmSystemDialog();
  await saveScreenshot("reminder-time-in-past", app.getText(/^That time has passed/));
});

test("weekly reminder", async ({ app }) => {
  await app.open("sample", "/note/groceries");
  await app.longPress(app.getButton("Edit Sourdough"));
  await app.getByRole("radio", "Weekly").click();
  await app.getByRole("checkbox", "Wednesday").click();
  await saveScreenshot("reminder-no-weekday", app.getText("Pick at least one day."));
  await app.getByRole("checkbox", "Wednesday").click();
  await app.getByRole("checkbox", "Saturday").click();
  await saveScreenshot("reminder-weekly", app.getButton("Remove reminder"));
});

test("exact-alarm explainer", async ({ app, panel }) => {
  await app.open("sample", "/note/groceries");
  await panel.getSwitch("Exact alarms allowed").uncheck();
  await saveScreenshot("editor-may-be-late", app.getByRole("link", "may be late"));
  await app.getByRole("link", "may be late").click();
  await saveScreenshot("explainer", app.getButton("Open settings"));
  await app.getButton("Open settings").click();
  await panel.confirmSystemDialog();
  await saveScreenshot("explainer-still-denied", app.getText(/is still off/));
});

test("ringing alarms", async ({ app, panel }) => {
  await app.open("sample");
  // The first reminder of the sample data is a standard notification, and the next two are alarms.
  await panel.getButton("Advance to next reminder").click();
  await panel.getButton("Dismiss").click();
  await panel.getButton("Advance to next reminder").click();
  await saveScreenshot("ringing", app.getButton("Snooze 10 min"));
  // A pointer press moves the focus, and the modal's focus trap then scrolls the panel away before the release.
  await panel.getButton("Advance to next reminder").dispatchEvent("click");
  await saveScreenshot("ringing-several", app.getText("1 more alarm is ringing"));
});
