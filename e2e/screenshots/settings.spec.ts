import { test } from "~/e2e/support/test";

import { saveScreenshot } from "./saveScreenshot";

test("settings", async ({ app }) => {
  await app.open("sample", "/settings");
  await saveScreenshot("settings", app.getButton("Test the alarm"));
});

test("denied permissions and ad privacy options", async ({ app, panel }) => {
  await app.open("sample");
  await panel.getSwitch("Exact alarms allowed").uncheck();
  await panel.getSwitch("Notifications allowed").uncheck();
  await panel.getSwitch("Ad consent applies").check();
  await app.getButton("Settings").click();
  await saveScreenshot("settings-permissions-denied", app.getButton("Ad privacy options"));
});

test("test alarm", async ({ app, page }) => {
  await app.open("sample", "/settings");
  await app.getButton("Test the alarm").click();
  await saveScreenshot("settings-test-alarm", app.getText(/^The alarm rings in/));
  await page.clock.fastForward(15_000);
  await saveScreenshot("ringing-test-alarm", app.getText("Test alarm"));
});

test("alarm sound", async ({ app }) => {
  await app.open("sample", "/settings/alarm-sound");
  await saveScreenshot("settings-alarm-sound", app.getText("Sunrise"));
});

test("about", async ({ app }) => {
  await app.open("sample", "/settings/about");
  await saveScreenshot("settings-about", app.getText("What stays on your phone"));
});
