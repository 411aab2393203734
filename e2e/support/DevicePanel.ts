import type { Locator, Page } from "@playwright/test";

/** The preview's controls that stand for the rest of the phone. */
export class DevicePanel {
  readonly root: Locator;
  readonly notificationShade: Locator;
  readonly widget: Locator;
  readonly systemDialog: Locator;
  readonly alarmAudio: Locator;

  constructor(page: Page) {
    this.root = page.getByRole("complementary", { name: "Device panel" });
    this.notificationShade = this.root.getByRole("region", { name: "Notification shade" });
    this.widget = this.root.getByRole("article", { name: "Widget", exact: true });
    this.systemDialog = page.locator("body > dialog");
    this.alarmAudio = page.locator("body > audio");
  }

  getButton(name: string): Locator {
    return this.root.getByRole("button", { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.root.getByRole("switch", { name, exact: true });
  }

  async confirmSystemDialog(): Promise<void> {
    await this.systemDialog.getByRole("button", { name: "OK" }).click();
  }

  async shareText(text: string, subject = ""): Promise<void> {
    await this.root.getByLabel("Shared subject").fill(subject);
    await this.root.getByLabel("Shared text").fill(text);
    await this.getButton("Share to Stickler").click();
  }
}
