import type { Locator, Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];
type Fixture = "empty" | "sample" | "large";

/** The app's screens and sheets, without the device panel. String names match exactly, and only visible elements match. */
export class App {
  readonly root: Locator;

  constructor(readonly page: Page) {
    // Modals are siblings of the React root; the device panel and the system dialogs are not `div` elements.
    this.root = page.locator("body > div");
  }

  /** Replaces the stored data with `fixture`, and starts the app at the route `path`. */
  async open(fixture: Fixture, path = "/"): Promise<void> {
    await this.page.goto(`${path}?fixture=${fixture}`);
    await this.page.getByRole("region", { name: "Home screen" }).waitFor();
  }

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.root.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.getByRole("button", name);
  }

  getText(text: string | RegExp): Locator {
    return this.root.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the card whose accessible name starts with `title`. */
  getCard(title: string): Locator {
    return this.getByRole("button").and(this.page.locator(`[aria-label^=${JSON.stringify(title)}]`));
  }

  /** Types `text` into Quick capture from the Board, and continues to Parse preview. */
  async captureText(text: string): Promise<void> {
    await this.getButton("New note").click();
    await this.getByRole("textbox", "Note text").fill(text);
    await this.getButton("Save").click();
  }
}
