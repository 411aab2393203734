import type { Locator, Page } from "@playwright/test";

type Role = Parameters<Page["getByRole"]>[0];
type Fixture = "empty" | "sample" | "large";

/** Exceeds React Native's 500 ms threshold. */
const LONG_PRESS_DURATION_MS = 700;
/** Exceeds the longest animation. */
const ANIMATION_TIMEOUT_MS = 500;
const DRAG_STEP_COUNT = 12;
const DRAG_STEP_DURATION_MS = 100;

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

  /** Holds the pointer on `target` until its sheet has opened. Advancing the clock makes this independent of machine load. */
  async longPress(target: Locator): Promise<void> {
    await target.hover();
    await this.page.mouse.down();
    await this.page.clock.runFor(LONG_PRESS_DURATION_MS);
    await this.page.mouse.up();
    await this.finishEntryAnimation(this.getByRole("dialog"));
  }

  /** Presses `target` and moves the pointer down by `distance` pixels, without releasing it. */
  async startDrag(target: Locator, distance: number): Promise<void> {
    await this.finishEntryAnimation(target);
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
      await this.page.mouse.move(x + width / 2, y + height / 2 + (distance * stepIndex) / DRAG_STEP_COUNT);
      await this.page.clock.runFor(DRAG_STEP_DURATION_MS);
    }
  }

  /** Types `text` into Quick capture from the Board, and continues to Parse preview. */
  async captureText(text: string): Promise<void> {
    await this.getButton("New note").click();
    await this.getByRole("textbox", "Note text").fill(text);
    await this.getButton("Save").click();
  }

  /** Animation frames follow the installed clock, so Playwright's own check can report a sliding sheet as stable. */
  private async finishEntryAnimation(target: Locator): Promise<void> {
    await target.waitFor();
    await this.page.clock.runFor(ANIMATION_TIMEOUT_MS);
  }
}
