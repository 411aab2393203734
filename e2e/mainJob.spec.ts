import { expect, test } from "./support/test";

test("captures a checklist, marks lines done from the widget and from an alarm, and restores it after a reload", async ({
  app,
  page,
  panel,
}) => {
  const widgetRows = panel.widget.getByRole("checkbox");
  const undoButton = panel.widget.getByRole("button", { name: "Undo" });

  await test.step("capture a checklist", async () => {
    await page.goto("/");
    await expect(app.getText("No notes yet")).toBeVisible();
    await app.captureText("checklist: milk, eggs and bread");
    await expect(app.getButton(/^Edit /)).toHaveText(["milk", "eggs", "bread"]);
    await app.getButton("Confirm").click();
    await expect(app.getCard("milk")).toContainText("0/3");
  });

  await test.step("pin it to the home screen", async () => {
    await app.longPress(app.getCard("milk"));
    await app.getButton("Pin to home screen").click();
    await expect(widgetRows).toHaveText(["milk", "eggs", "bread"]);
    await expect(app.getByRole("dialog")).toBeHidden();
  });

  await test.step("mark a line done on the widget, and undo it", async () => {
    // A fixed time keeps the 5 s undo timeout from expiring on a slow machine.
    await page.clock.setFixedTime("2027-01-13T14:05:00Z");
    await widgetRows.filter({ hasText: "milk" }).click();
    await expect(widgetRows).toHaveText(["eggs", "bread", "milk"]);
    await expect(panel.widget).toContainText("2 left · 1 done");
    await expect(app.getCard("eggs")).toContainText("1/3");

    await undoButton.click();
    await expect(widgetRows).toHaveText(["milk", "eggs", "bread"]);
    await expect(app.getCard("milk")).toContainText("0/3");
  });

  await test.step("let the undo timeout expire for another line", async () => {
    await widgetRows.filter({ hasText: "bread" }).click();
    await expect(undoButton).toBeVisible();
    await page.clock.setSystemTime("2027-01-13T14:05:06Z");
    await expect(undoButton).toBeHidden();
  });

  await test.step("set an alarm on a line", async () => {
    await app.getCard("milk").click();
    await app.longPress(app.getButton("Edit eggs"));
    await app.getButton(/^Time, /).click();
    await panel.systemDialog.getByLabel("Time").fill("16:45");
    await panel.confirmSystemDialog();
    await app.getByRole("radio", "Alarm").click();
    await app.getButton("Set reminder").click();
    await expect(app.getByRole("dialog")).toBeHidden();

    await page.reload();
    await expect(app.getButton(/^Alarm, .*16:45$/)).toBeVisible();
    await expect(panel.alarmAudio).toHaveJSProperty("paused", true);
  });

  await test.step("advance the clock until the alarm sound loops", async () => {
    await panel.getButton("Advance to next reminder").click();
    await expect(app.getByRole("dialog")).toContainText("eggs");
    await expect(panel.alarmAudio).toHaveJSProperty("loop", true);
    await expect(panel.alarmAudio).toHaveJSProperty("paused", false);
    await expect.poll(() => panel.alarmAudio.evaluate((audio: HTMLAudioElement) => audio.currentTime)).toBeGreaterThan(0.2);
  });

  await test.step("press Done in the notification", async () => {
    await panel.notificationShade.getByRole("button", { name: "Done", exact: true }).click();
    await expect(panel.alarmAudio).toHaveJSProperty("paused", true);
    await expect(app.getByRole("checkbox", "eggs")).toBeChecked();
    await expect(app.getText("eggs")).toHaveCSS("text-decoration-line", "line-through");
  });

  await test.step("reload", async () => {
    await page.reload();
    await expect(app.getText("1 left · 2 done")).toBeVisible();
    await expect(app.getByRole("checkbox", "eggs")).toBeChecked();
    await expect(widgetRows).toHaveText(["milk", "bread", "eggs"]);
    await expect(panel.notificationShade).toContainText("Nothing to show.");
    await expect(panel.alarmAudio).toHaveJSProperty("paused", true);
  });
});
