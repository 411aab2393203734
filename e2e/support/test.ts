import { test as baseTest, expect } from "@playwright/test";

import { App } from "./App";
import { DevicePanel } from "./DevicePanel";

/** Wednesday 13 January 2027 at 14:00 in the configured `timezoneId`. The clock runs on from here. */
const START_TIME = new Date("2027-01-13T14:00:00Z");

interface Fixtures {
  app: App;
  panel: DevicePanel;
  /** Matches the page errors and console warnings that a test provokes on purpose. Set it with `test.use`. */
  expectedErrorPattern: RegExp | null;
}

export const test = baseTest.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],

  page: async ({ page, expectedErrorPattern }, runTest) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.type() === "warning" || message.type() === "error") errorMessages.push(message.text());
    });
    await page.clock.install({ time: START_TIME });

    await runTest(page);

    const unexpectedMessages = errorMessages.filter((message) => !expectedErrorPattern?.test(message));
    expect(unexpectedMessages, "page errors and console warnings").toEqual([]);
  },

  app: ({ page }, runTest) => runTest(new App(page)),
  panel: ({ page }, runTest) => runTest(new DevicePanel(page)),
});

export { expect };
