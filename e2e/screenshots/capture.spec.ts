import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("capture of an alarm", async ({ app }) => {
  await app.open("empty", "/capture");
  await saveScreenshot("capture-empty", app.getButton("Save"));
  await app.getByRole("textbox", "Note text").fill("alarm at 6:30 every weekday to go for a run");
  await saveScreenshot("capture", app.getButton("Save"));
  await app.getButton("Save").click();
  await saveScreenshot("preview-alarm", app.getButton("Confirm"));
});

const CAPTURED_TEXTS = {
  "preview-checklist": "checklist: milk, eggs and bread",
  "preview-text": "The spare key is with Priya at number 12",
  "preview-existing-list": "Groceries\n- eggs\n- butter",
  "preview-time-missing": "remind me to renew the passport",
  "preview-unparsed": "remind me every month to pay the rent",
};

for (const [name, text] of Object.entries(CAPTURED_TEXTS)) {
  test(name, async ({ app }) => {
    await app.open("sample");
    await app.captureText(text);
    await saveScreenshot(name, app.getButton("Confirm"));
  });
}

test("share", async ({ app, panel }) => {
  await app.open("sample");
  await panel.shareText("Roast the squash for forty minutes, then blend it with the stock. ".repeat(320), "Squash soup");
  await saveScreenshot("preview-share-truncated", app.getButton("Confirm"));
  await app.getButton("Cancel").click();
  await panel.shareText("");
  await saveScreenshot("board-share-rejected", app.getByRole("alert"));
});

test("voice recorder", async ({ app, page }) => {
  await app.open("empty", "/voice");
  await saveScreenshot("voice-ready", app.getButton("Record"));
  await app.getButton("Record").click();
  await app.getButton("Stop").waitFor();
  await page.clock.fastForward(36_000);
  // Runs every timer, so that the level bars fill.
  await page.clock.runFor(5_000);
  await saveScreenshot("voice-recording", app.getButton("Stop"));
  await app.getButton("Close").click();
  await saveScreenshot("voice-discard", app.getButton("Discard"));
});

test("blocked microphone", async ({ app, panel }) => {
  await app.open("empty");
  await panel.getSwitch("Microphone allowed").uncheck();
  await app.getButton("Voice note").click();
  await saveScreenshot("voice-microphone-blocked", app.getButton("Open settings"));
});
