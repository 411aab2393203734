import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("checklist", async ({ app, page }) => {
  await app.open("sample", "/note/groceries");
  await saveScreenshot("editor-checklist", app.getButton("Add a line"));
  await app.getButton("Add a line").click();
  await page.keyboard.type("Tom");
  await saveScreenshot("editor-line-suggestion", app.getButton("Bring back Tomatoes"));
});

test("dragged line", async ({ app }) => {
  await app.open("sample", "/note/groceries");
  await app.startDrag(app.getButton("Reorder Oat milk"), 84);
  await saveScreenshot("editor-dragging", app.getButton("Reorder Oat milk"));
});

test("checklist with all lines done", async ({ app }) => {
  await app.open("sample", "/note/pills");
  await app.getByRole("checkbox", "Iron").click();
  await app.getByRole("checkbox", "Vitamin D").click();
  await saveScreenshot("editor-all-done", app.getButton("Done (2)"));
});

test("note without content", async ({ app }) => {
  await app.open("sample", "/note/plumber");
  await saveScreenshot("editor-text-empty", app.getByRole("textbox", "Note"));
  await app.getByRole("switch", "Checklist").click();
  await saveScreenshot("editor-checklist-empty", app.getButton("Add a line"));
});

test("text note", async ({ app }) => {
  await app.open("sample", "/note/gifts");
  await saveScreenshot("editor-text", app.getByRole("textbox", "Note"));
  await app.getButton("Colour").click();
  await saveScreenshot("editor-colour", app.getByRole("radio", "Peach"));
});

test("voice note", async ({ app, page }) => {
  await app.open("sample", "/note/hallway");
  await app.getButton("Play").click();
  await page.clock.runFor(15_500);
  await saveScreenshot("editor-audio", app.getButton("Pause"));
});

test("menu", async ({ app }) => {
  await app.open("sample", "/note/groceries");
  await app.getButton("More options").click();
  await saveScreenshot("editor-menu", app.getButton("Duplicate"));
});

test("confirmation before line reminders are cancelled", async ({ app }) => {
  await app.open("sample", "/note/groceries");
  await app.getByRole("switch", "Checklist").click();
  await saveScreenshot("editor-disable-checklist", app.getButton("Turn off"));
});
