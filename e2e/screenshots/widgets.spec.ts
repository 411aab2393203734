import type { App } from "~/e2e/support/App";
import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

/** Shows only the widgets of the device panel's home screen, over the whole window. */
const HOME_SCREEN_STYLE = `
  #device-panel .home-screen { position: fixed; inset: 0; z-index: 1; align-content: start; padding: 48px 16px; border-radius: 0; }
  body > div, #device-panel .home-screen > :not(.widget-frame), #device-panel .widget-remove { display: none !important; }
`;

async function pinNote(app: App, noteId: string): Promise<void> {
  await app.page.goto(`/note/${noteId}`);
  await app.getButton("Home screen").click();
}

test("widget configure", async ({ app }) => {
  await app.open("sample", "/widget/1");
  await saveScreenshot("widget-configure", app.getCard("Groceries"));
  await app.open("empty", "/widget/1");
  await saveScreenshot("widget-configure-empty", app.getText("No notes yet"));
});

test("checklist, text and removed widgets", async ({ app, page, panel }) => {
  await app.open("sample");
  for (const noteId of ["groceries", "parking", "bins"]) await pinNote(app, noteId);
  await app.getButton("Delete").click();
  await page.addStyleTag({ content: HOME_SCREEN_STYLE });
  await panel.widget.getByRole("checkbox", { name: "Washing-up liquid" }).click();
  await saveScreenshot("widgets", panel.getButton("Undo"));
});

test("all-done, empty and unbound widgets", async ({ app, page, panel }) => {
  await app.open("sample");
  for (const noteId of ["pills", "plumber"]) await pinNote(app, noteId);
  await app.getByRole("switch", "Checklist").click();
  await panel.getButton("Add widget").click();
  await page.addStyleTag({ content: HOME_SCREEN_STYLE });
  await panel.widget.getByRole("checkbox", { name: "Iron" }).click();
  await panel.widget.getByRole("checkbox", { name: "Vitamin D" }).click();
  await saveScreenshot("widgets-empty", panel.widget.getByText("All done"));
});

test("new line in a long list", async ({ app, panel }) => {
  await app.open("large");
  await app.getCard("Long list").click();
  await app.getButton("Home screen").click();
  await panel.getButton("New line").click();
  await saveScreenshot("editor-earlier-lines", app.getButton(/earlier lines$/));
});
