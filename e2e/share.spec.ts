import { expect, test } from "./support/test";

test("saves shared text as the newest note, and returns to the calling app", async ({ app, panel }) => {
  await app.open("sample");
  const { x, y } = (await app.getCard("Groceries").boundingBox())!;

  await panel.shareText("Roast the squash for forty minutes.", "Soup recipe");
  await app.getButton("Confirm").click();

  await expect(app.getCard("Soup recipe")).toContainText("Roast the squash for forty minutes.");
  await expect.poll(() => app.getCard("Soup recipe").boundingBox()).toMatchObject({ x, y });
  await expect(panel.root).toContainText("Returns to the calling app: 1");
});

test("keeps an unsent draft when a share over it is cancelled", async ({ app, panel }) => {
  await app.open("empty", "/capture");
  await app.getByRole("textbox", "Note text").fill("Unsent draft");

  await panel.shareText("Shared text");
  await app.getButton("Cancel").click();

  await expect(app.getByRole("textbox", "Note text")).toHaveValue("Unsent draft");
  await expect(panel.root).toContainText("Returns to the calling app: 1");
});

test("does not show a share again after a restart", async ({ app, page, panel }) => {
  await app.open("empty");
  await panel.shareText("Shared text");
  await expect(app.getButton("Confirm")).toBeVisible();

  await page.reload();

  await expect(app.getText("No notes yet")).toBeVisible();
});

test("warns that text over 20,000 characters is truncated", async ({ app, panel }) => {
  await app.open("empty");

  await panel.shareText("word ".repeat(4_100));

  await expect(app.getByRole("alert")).toContainText("only the first 20,000 characters are kept");
});

test("rejects a share that has no text", async ({ app, panel }) => {
  await app.open("empty");

  await panel.shareText(" ");

  await expect(app.getByRole("alert")).toHaveText("Stickler can only save text, and that share had none");
});
