import { reminders } from "@/i18n/en/reminders";
import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("unknown note", async ({ app }) => {
  await app.open("sample", "/note/unknown");
  await saveScreenshot("editor-not-found", app.getText("Note not found"));
});

test("missing audio file", async ({ app, page }) => {
  await app.open("sample");
  await page.evaluate(async () => {
    const openRequest = indexedDB.open("stickler");
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const transaction = openRequest.result.transaction("files", "readwrite");
    transaction.objectStore("files").delete("audio/hallway.m4a");
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await page.goto("/note/hallway");
  await saveScreenshot("editor-audio-missing", app.getText("This recording is no longer on your phone."));
});

test.describe("damaged storage", () => {
  test.use({ expectedErrorPattern: /StorageError/ });

  test("recovered document", async ({ app, panel }) => {
    await app.open("sample");
    // A second write creates the previous version that recovery loads.
    await app.captureText("Lost in the damaged file");
    await app.getButton("Confirm").click();
    await app.getCard("Lost in the damaged file").waitFor();
    await panel.getButton("Damage a file").click();
    await saveScreenshot("board-recovered", app.getText(/^A damaged file was restored/));
  });

  test("document without a valid version", async ({ app, panel }) => {
    await app.open("sample");
    await panel.getButton("Damage both copies").click();
    await saveScreenshot("storage-damaged", app.getText("A file is damaged"));
  });

  test("document with a newer schemaVersion", async ({ app, panel }) => {
    await app.open("sample");
    await panel.getButton("Newer format").click();
    await saveScreenshot("storage-newer-version", app.getText("Update Stickler"));
  });

  test("unreadable document", async ({ app, page }) => {
    await app.open("sample");
    // The fake file store reads each file from a `Map` that is keyed by path.
    await page.addInitScript(() => {
      const getValue = Map.prototype.get;
      Object.assign(Map.prototype, {
        get(key: unknown) {
          if (key === "notes.json") throw new Error("EIO: i/o error, read notes.json");
          return getValue.call(this, key);
        },
      });
    });
    await page.reload();
    await saveScreenshot("storage-unreadable", app.getText("Couldn’t open your notes"));
  });
});

test.describe("full disk", () => {
  test.use({ expectedErrorPattern: /ENOSPC/ });

  test.beforeEach(async ({ app, panel }) => {
    await app.open("sample");
    await panel.getSwitch("Disk full").check();
  });

  test("failed write", async ({ app }) => {
    await app.captureText("The spare key is with Priya");
    await app.getButton("Confirm").click();
    await saveScreenshot("board-write-failed", app.getButton("Retry"));
  });

  test("failed recording", async ({ app }) => {
    await app.getButton("Voice note").click();
    await app.getButton("Stop").click();
    await saveScreenshot("voice-failed", app.getText("Couldn’t record"));
  });
});

test.describe("scheduling error", () => {
  test.use({ expectedErrorPattern: /Scheduling failed/ });

  test("warning badge and reminder sheet", async ({ app, page, panel }) => {
    await app.open("sample");
    await panel.getSwitch("Scheduling fails").check();
    await page.reload();
    await saveScreenshot("board-schedule-error", app.getCard("Groceries").getByText(reminders.scheduleError));
    await app.getCard("Call the plumber").click();
    await app.getButton("Remind").click();
    await saveScreenshot("reminder-schedule-error", app.getButton("Remove reminder"));
  });
});

test.describe("render error", () => {
  // The device panel's clock formats the time too.
  test.use({ expectedErrorPattern: /Injected render error|<ClockControls>/ });

  test("crash screen", async ({ app, page }) => {
    await app.open("sample");
    // Expo's development overlay would cover the crash screen.
    await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important; }" });
    // A reminder badge formats its time while it renders.
    await page.evaluate(() => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, "format", {
        get() {
          throw new Error("Injected render error");
        },
      });
    });
    await app.getButton("Search").click();
    await saveScreenshot("crash", app.getText("Something went wrong"));
  });
});
