import { defineConfig } from "@playwright/test";

import baseConfig from "~/playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testIgnore: [],
  // Below 700 px the app fills the window, and the device panel is underneath it.
  use: { ...baseConfig.use, viewport: { width: 390, height: 844 } },
});
