import { expectOpenLines } from "./support/checklist";
import { expect, test } from "./support/test";

const ROW_HEIGHT = 48;

test.beforeEach(({ app }) => app.open("sample", "/note/groceries"));

test("stores the new order after a line is dragged down two rows", async ({ app, page }) => {
  const expectedTexts = ["Sourdough", "Coffee beans", "Oat milk", "Washing-up liquid"];

  await app.startDrag(app.getButton("Reorder Oat milk"), 2 * ROW_HEIGHT);
  await page.mouse.up();

  await expectOpenLines(app, expectedTexts);
  await page.reload();
  await expectOpenLines(app, expectedTexts);
});

test("moves a line that is dropped in the Done group to the end of the open lines", async ({ app, page }) => {
  await app.startDrag(app.getButton("Reorder Oat milk"), 7 * ROW_HEIGHT);
  await page.mouse.up();

  await expectOpenLines(app, ["Sourdough", "Coffee beans", "Washing-up liquid", "Oat milk"]);
});

test("moves the dragged line when the widget marks another line done during the drag", async ({ app, page, panel }) => {
  await app.getButton("Home screen").click();
  await app.startDrag(app.getButton("Reorder Washing-up liquid"), -2 * ROW_HEIGHT);

  await panel.widget.getByRole("checkbox", { name: "Oat milk" }).dispatchEvent("click");
  await expect(app.getText("3 left · 3 done")).toBeVisible();
  await page.mouse.up();

  await expectOpenLines(app, ["Washing-up liquid", "Sourdough", "Coffee beans"]);
});

test("closes a sheet that is dragged down", async ({ app, page }) => {
  await app.getButton("Remind").click();

  await app.startDrag(app.getByRole("heading", "Remind me"), 200);
  await page.mouse.up();

  await expect(app.getByRole("heading", "Remind me")).toBeHidden();
});
