import type { Locator } from "@playwright/test";

/** Clicks `button` and picks a file with `content` in the file chooser that opens. */
export async function chooseFile(button: Locator, content: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await fileChooser.setFiles({ name: "archive.zip", mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
