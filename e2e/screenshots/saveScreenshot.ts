import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, type Locator } from "@playwright/test";

import { compressPng } from "./compressPng";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../docs/screenshots");
/** Exceeds the longest animation and the fake ad's response delay. */
const SETTLE_DURATION_MS = 500;

/** Waits until `readyElement` is visible and the animations have ended, then saves the app's screen as `<name>.png`. */
export async function saveScreenshot(name: string, readyElement: Locator): Promise<void> {
  const page = readyElement.page();
  await readyElement.waitFor();
  await page.evaluate(async () => {
    scrollTo(0, 0);
    await document.fonts.ready;
  });
  await page.clock.runFor(SETTLE_DURATION_MS);
  const png = await page.screenshot({ animations: "disabled" });
  await expect(readyElement, "readyElement must outlast the screenshot").toBeVisible();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), compressPng(png));
}
