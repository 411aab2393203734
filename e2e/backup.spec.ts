import { readFile } from "node:fs/promises";

import { createTakeoutContents, createZip } from "~/test/fixtures/archives";

import { chooseFile } from "./support/chooseFile";
import { expect, test } from "./support/test";

test("restores a backup on an empty phone, and finds nothing new in it afterwards", async ({ app, page }) => {
  await app.open("sample", "/settings");
  await app.getButton("Back up to a file").click();
  const [download] = await Promise.all([page.waitForEvent("download"), app.getButton("Choose where to save").click()]);
  await expect(app.getText("Backup saved")).toBeVisible();
  const backupContent = await readFile(await download.path());

  await app.open("empty", "/settings/import");
  await chooseFile(app.getButton("Choose a file"), backupContent);
  await expect(app.getText("8 new notes")).toBeVisible();
  await app.getButton("Import").click();
  await chooseFile(app.getButton("Choose another file"), backupContent);
  await expect(app.getText("Nothing new to import")).toBeVisible();
  await app.getButton("See your notes").click();
  await expect(app.getCard("Groceries")).toBeVisible();
  await page.reload();

  await expect(app.getCard("Groceries")).toContainText("Oat milk");
  await app.getCard("Voice note 09:12").click();
  await expect(app.getText("0:00 / 0:42")).toBeVisible();
});

test("imports a Google Keep export and names what was left out", async ({ app }) => {
  await app.open("empty");
  await app.getButton("Settings").click();
  await app.getButton(/^Import/).click();

  await chooseFile(app.getButton("Choose a file"), createZip(createTakeoutContents()));
  await app.getByRole("radio", "Yes, add to the board").click();
  await app.getButton("Import").click();

  await expect(app.getText("Import finished")).toBeVisible();
  await expect(app.getText("1 note in Keep’s bin")).toBeVisible();
  await expect(app.getText("Recipes.json")).toBeVisible();
  await app.getButton("See your notes").click();
  await expect(app.getCard("Camping")).toContainText("Tent");
  await expect(app.getCard("Old flat")).toBeVisible();
});
