import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

/** Differs from 8081, so that the tests can run beside `npm run dev`. */
const PORT = Number(process.env.E2E_PORT ?? 8095);
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  testIgnore: "**/e2e/screenshots/**",
  globalSetup: require.resolve("./e2e/support/buildBundle"),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 30_000,
    locale: "en-GB",
    timezoneId: "Europe/London",
    // Wide enough for the device panel to stand beside the app.
    viewport: { width: 1280, height: 900 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: __dirname,
    url: `${BASE_URL}/status`,
    // `CI` disables Metro's file watcher, so saving a file does not reload a page under test.
    env: { CI: "1", BROWSER: "none" },
    timeout: 180_000,
  },
});
