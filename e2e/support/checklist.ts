import { expect } from "@playwright/test";

import type { App } from "./App";

/** Asserts the order of the editor's open lines. The line that is being edited counts with the text of its input. */
export async function expectOpenLines(app: App, expectedTexts: string[]): Promise<void> {
  const lines = app.getButton(/^Edit\b/).or(app.getByRole("textbox", "Line text"));
  const getTexts = () =>
    lines.evaluateAll((elements) =>
      elements.map((element) => (element instanceof HTMLTextAreaElement ? element.value : element.textContent)),
    );
  await expect.poll(getTexts).toEqual(expectedTexts);
}
