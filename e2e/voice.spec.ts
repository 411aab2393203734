import { expect, test } from "./support/test";

test("records a voice note in airplane mode, and plays it after a reload", async ({ app, page, panel }) => {
  await app.open("empty");
  await panel.getSwitch("Airplane mode").check();
  await app.getButton("Voice note").click();
  await expect(app.getText("Recording")).toBeVisible();
  await panel.getButton("+1 min").click();
  await expect(app.getByRole("timer")).toHaveText(/^1:\d\d$/);

  await app.getButton("Stop").click();
  await expect(app.getByRole("textbox", "Title")).toHaveValue(/^Voice note 14:0\d$/);
  await page.reload();
  await app.getButton("Play").click();

  await expect(app.getText(/^0:(?!00)\d\d \/ 1:\d\d$/)).toBeVisible();
});

test("stops and saves the recording at five minutes", async ({ app, panel }) => {
  await app.open("empty");
  await panel.getButton("Tile: voice").click();
  await expect(app.getText("Recording")).toBeVisible();

  await panel.getButton("+10 min").click();

  await expect(app.getText("0:00 / 5:00")).toBeVisible();
});

test("seeks to the pressed position of the seek bar", async ({ app }) => {
  await app.open("sample", "/note/hallway");
  const seekBar = app.getByRole("slider", "Playback position");
  const { width, height } = (await seekBar.boundingBox())!;

  await seekBar.click({ position: { x: width * 0.75, y: height / 2 } });

  await expect(app.getText("0:31 / 0:42")).toBeVisible();
});

test("records after the microphone is allowed on the settings page", async ({ app, panel }) => {
  await app.open("empty");
  await panel.getSwitch("Microphone allowed").uncheck();
  await app.getButton("Voice note").click();

  await app.getButton("Open settings").click();
  await panel.systemDialog.getByLabel("Allow the microphone").check();
  await panel.confirmSystemDialog();
  await app.getButton("Record").click();

  await expect(app.getText("Recording")).toBeVisible();
});
