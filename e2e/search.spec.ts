import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.open("sample");
  await app.getButton("Search").click();
  await expect(app.getByRole("searchbox")).toBeFocused();
});

test("shows the matching line of each note, ignoring case and accents", async ({ app, page }) => {
  await page.keyboard.type("GRÉEN");

  await expect(app.getText("2 notes")).toBeVisible();
  await expect(app.getCard("Voice note 09:12")).toContainText("Ask about the leftover green.");
  await expect(app.getCard("Gift ideas for Mum")).toContainText("The green scarf");
});

test("matches all words, and opens the result in the editor", async ({ app, page }) => {
  await page.keyboard.type("charger lisbon");
  await expect(app.getText("1 note")).toBeVisible();

  await app.getCard("Lisbon packing").click();

  await expect(app.getByRole("checkbox", "Phone charger")).toBeVisible();
});

test("shows the empty state until the query is cleared", async ({ app, page }) => {
  await page.keyboard.type("zebra");
  await expect(app.getText("No notes match")).toBeVisible();

  await app.getButton("Clear search").click();

  await expect(app.getCard("Groceries")).toBeVisible();
});
