import { chooseFile } from "~/e2e/support/chooseFile";
import { test } from "~/e2e/support/test";
import { createTakeoutContents, createZip } from "~/test/fixtures/archives";

import { saveScreenshot } from "./saveScreenshot";

const TAKEOUT_ZIP = createZip(createTakeoutContents());

test.use({ expectedErrorPattern: /ENOSPC/ });

test("backup", async ({ app }) => {
  await app.open("sample", "/settings/backup");
  await saveScreenshot("backup", app.getButton("Choose where to save"));
  await app.getButton("Choose where to save").click();
  await saveScreenshot("backup-saved", app.getText("Backup saved"));
});

test("failed backup", async ({ app, panel }) => {
  await app.open("sample", "/settings/backup");
  await panel.getSwitch("Disk full").check();
  await app.getButton("Choose where to save").click();
  await saveScreenshot("backup-failed", app.getText("Couldn’t back up"));
});

test("import", async ({ app }) => {
  await app.open("empty", "/settings/import");
  await saveScreenshot("import", app.getButton("Choose a file"));
  await chooseFile(app.getButton("Choose a file"), TAKEOUT_ZIP);
  await saveScreenshot("import-preview", app.getText("Ready to import"));
  await app.getByRole("radio", "Yes, add to the board").click();
  await app.getButton("Import").click();
  await saveScreenshot("import-summary", app.getText("Import finished"));
  await chooseFile(app.getButton("Choose another file"), TAKEOUT_ZIP);
  await saveScreenshot("import-nothing-new", app.getText("Nothing new to import"));
  await chooseFile(app.getButton("Choose another file"), TAKEOUT_ZIP.slice(0, 100));
  await saveScreenshot("import-failed", app.getText("Nothing was changed."));
});

test("import progress", async ({ app, page }) => {
  await app.open("empty", "/settings/import");
  // A read that never ends holds the import in its first stage.
  await page.evaluate(() => void (File.prototype.arrayBuffer = () => new Promise(() => {})));
  await chooseFile(app.getButton("Choose a file"), TAKEOUT_ZIP);
  await saveScreenshot("import-progress", app.getText("Opening the file"));
});
