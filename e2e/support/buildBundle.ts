import { chromium, type FullConfig } from "@playwright/test";

const BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that Metro's first build does not count against the timeout of a test. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]!.use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    await page.goto("/", { timeout: BUNDLE_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
