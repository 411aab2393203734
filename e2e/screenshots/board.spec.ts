import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("board and its reminders filter", async ({ app }) => {
  await app.open("sample");
  await saveScreenshot("board", app.getCard("Groceries"));
  await app.getByRole("radio", "Reminders").click();
  await saveScreenshot("board-reminders", app.getCard("Call the plumber"));
});

test("empty board and empty filters", async ({ app, panel }) => {
  await app.open("empty");
  await panel.getSwitch("Airplane mode").check();
  await saveScreenshot("board-empty", app.getText("No notes yet"));
  await app.captureText("Level 3, bay 42");
  await app.getButton("Confirm").click();
  for (const filter of ["Lists", "Reminders", "Voice"]) {
    await app.getByRole("radio", filter).click();
    await saveScreenshot(`board-${filter.toLowerCase()}-empty`, app.getByRole("radio", filter));
  }
});

test("note actions", async ({ app, panel }) => {
  await app.open("sample");
  await panel.getSwitch("Launcher can pin").uncheck();
  await app.longPress(app.getCard("Groceries"));
  await saveScreenshot("board-note-actions", app.getButton("Pin to home screen"));
  await app.getButton("Pin to home screen").click();
  await saveScreenshot("board-manual-pin", app.getButton("Got it"));
});

test("blocked notifications and the undo toast", async ({ app, panel }) => {
  await app.open("sample");
  await panel.getSwitch("Notifications allowed").uncheck();
  await saveScreenshot("board-notifications-blocked", app.getButton("Fix"));
  await app.longPress(app.getCard("Call the plumber"));
  await app.getButton("Delete").click();
  await saveScreenshot("board-undo", app.getButton("Undo"));
});

test("inexact reminders", async ({ app, panel }) => {
  await app.open("sample");
  await panel.getSwitch("Exact alarms allowed").uncheck();
  await saveScreenshot("board-may-be-late", app.getCard("Groceries").getByText("may be late"));
});

test("search", async ({ app }) => {
  await app.open("sample", "/search");
  await app.getByRole("searchbox").fill("green");
  await saveScreenshot("search", app.getText("2 notes"));
  await app.getByRole("searchbox").fill("zebra");
  await saveScreenshot("search-no-results", app.getText("No notes match"));
});
