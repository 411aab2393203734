import { expect, test } from "./support/test";

test("binds a widget from the launcher to a note found by search", async ({ app, panel }) => {
  await app.open("sample");
  await panel.getButton("Add widget").click();
  await expect(panel.widget).toHaveText("Tap to choose a note");

  await app.getByRole("searchbox").fill("lisbon");
  await expect(app.getCard("Groceries")).toBeHidden();
  await app.getCard("Lisbon packing").click();

  await expect(panel.widget).toContainText("2 left · 3 done");
  await expect(panel.widget.getByRole("checkbox", { checked: false })).toHaveText(["Passports", "Phone charger"]);
});

test("binds another note after the widget's note is deleted", async ({ app, panel }) => {
  await app.open("sample", "/note/packing");
  await app.getButton("Home screen").click();
  await expect(panel.widget).toContainText("Lisbon packing");
  await app.getButton("Delete").click();

  await panel.getButton("Note removed — tap to choose another").click();
  await expect(app.getByRole("searchbox")).toBeVisible();
  await app.getCard("Gift ideas for Mum").click();

  await expect(panel.widget).toContainText("Pottery class");
});

test('shows a focused new line when "+" is pressed on the widget of a 200-line list', async ({ app, page, panel }) => {
  await app.open("large");
  await app.longPress(app.getCard("Long list"));
  await app.getButton("Pin to home screen").click();
  await expect(app.getByRole("dialog")).toBeHidden();

  await panel.getButton("New line").click();
  await expect(app.getByRole("textbox", "Line text")).toBeFocused();
  await page.keyboard.type("Last line");

  await expect(app.getByRole("textbox", "Line text")).toBeInViewport();
  await expect(app.getByRole("textbox", "Line text")).toHaveValue("Last line");
  await expect(panel.widget).toContainText("201 left · 0 done");
  await expect(app.getButton(/^Show \d+ earlier lines$/)).toBeVisible();
});

test("keeps a change from the widget when the open editor autosaves", async ({ app, page, panel }) => {
  await app.open("sample", "/note/packing");
  await app.getButton("Home screen").click();
  await app.getButton("Edit Passports").click();

  await page.keyboard.type(" and visas");
  await panel.widget.getByRole("checkbox", { name: "Phone charger" }).click();

  await expect(panel.widget.getByRole("checkbox", { checked: false })).toHaveText(["Passports and visas"]);
  await expect(app.getByRole("checkbox", "Phone charger")).toBeChecked();
});
