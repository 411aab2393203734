import { expect, test } from "./support/test";

test.describe("after a reboot", () => {
  test("lists reminders that are over an hour late in one notification", async ({ app, panel }) => {
    await app.open("sample");

    await panel.getButton("Off for 8 h").click();

    const notification = panel.notificationShade.getByRole("article");
    await expect(notification).toContainText("You missed 2 reminders");
    await expect(notification).toContainText("17:00 · Call the plumber");
    await expect(notification).toContainText("17:30 · Sourdough");
    await expect(panel.alarmAudio).toHaveJSProperty("paused", true);
  });

  test("rings an alarm that is under an hour late", async ({ app, panel }) => {
    await app.open("empty");
    await app.captureText("alarm at 14:15 to take the antibiotic");
    await app.getButton("Confirm").click();
    await expect(app.getCard("take the antibiotic")).toContainText("Today 14:15");

    await panel.getButton("Off for 30 min").click();

    await expect(app.getByRole("dialog")).toContainText("take the antibiotic");
  });
});

test.describe("without exact-alarm access", () => {
  test.beforeEach(async ({ app, panel }) => {
    await app.open("empty");
    await panel.getSwitch("Exact alarms allowed").uncheck();
    await app.captureText("alarm at 18:00 to feed the cat");
    await app.getButton("Confirm").click();
    await expect(app.getByRole("heading", "Let alarms ring on time")).toBeVisible();
  });

  test("saves an alarm that rings when access is granted on the settings page", async ({ app, panel }) => {
    await app.getButton("Open settings").click();
    await panel.systemDialog.getByLabel("Allow setting alarms and reminders").check();
    await panel.confirmSystemDialog();

    await expect(app.getCard("feed the cat")).toContainText("Today 18:00");
    await expect(app.getText("may be late")).toBeHidden();
    await panel.getButton("Advance to next reminder").click();
    await expect(panel.alarmAudio).toHaveJSProperty("paused", false);
  });

  test("stays on the explainer when the settings page is left unchanged", async ({ app, panel }) => {
    await app.getButton("Open settings").click();
    await panel.confirmSystemDialog();

    await expect(app.getText("“Alarms & reminders” is still off.")).toBeVisible();
  });

  test('shows "may be late" after "Not now", until access is granted through the badge', async ({ app, panel }) => {
    await app.getButton("Not now").click();

    await app.getByRole("link", "may be late").click();
    await app.getButton("Open settings").click();
    await panel.systemDialog.getByLabel("Allow setting alarms and reminders").check();
    await panel.confirmSystemDialog();

    await expect(app.getCard("feed the cat")).toBeVisible();
    await expect(app.getText("may be late")).toBeHidden();
  });
});
